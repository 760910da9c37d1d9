export const inbox = {
  unanswered: 'Unanswered',
  answered: 'Answered',
  reply: 'Reply: {{text}}',
  empty: 'No members yet',
  emptyText: 'Chats appear here once a case is assigned to you.'
};

export const reviews = {
  worried: 'Someone is worried',
  others: 'To review',
  emptyText: 'Held and reported posts appear here.',
  state: {
    visible: 'Reported, still showing',
    hidden: 'Hidden after reports',
    link: 'Held: has a link',
    phone: 'Held: has a phone number',
    word: 'Held: has a listed word'
  },
  asReported: 'As reported: {{text}}',
  decide: 'Decide',
  keep: 'Keep the post',
  restore: 'Restore the post',
  remove: 'Remove the post',
  askRemove: {
    title: 'Remove this post?',
    text: 'Its author will see that staff took it down.'
  },
  bar: 'Remove and bar the author',
  askBar: {
    title: 'Bar this author?',
    text: 'The post is removed and they can’t post again. You won’t learn who they are.'
  }
};

export const deletions = {
  intro: 'A request that nobody completes is erased automatically before its 30 days run out.',
  emptyText: 'Requests to delete an account appear here.',
  daysLeft_one: '{{count}} day left',
  daysLeft_other: '{{count}} days left',
  erase: 'Erase everything',
  ask: {
    title: 'Erase all data of {{name}}?',
    text: 'Their account, records, chat and posts go for good, and they get a confirmation by mail.'
  },
  progress: 'Erased so far',
  erased: 'Erased, and confirmed by mail.',
  erasedUnmailed: 'Erased, but the confirmation mail couldn’t be sent.'
};

export const audit = {
  empty: 'Nothing logged yet',
  emptyText: 'Each staff action is recorded here, never with its content.',
  by: 'by {{name}}',
  about: 'about {{name}}',
  erasedPerson: 'a deleted account',
  actions: {
    caseGranted: 'Opened a case',
    caseReassigned: 'Changed a counselor',
    caseRevoked: 'Ended a case',
    replied: 'Replied in chat',
    threadSettled: 'Marked no reply needed',
    counselorAdded: 'Added a counselor',
    counselorRemoved: 'Removed a counselor',
    managerAdded: 'Added a manager',
    managerRemoved: 'Removed a manager',
    caseloadTaken: 'Moved a caseload away',
    caseloadGiven: 'Gave a caseload',
    settingsChanged: 'Changed the settings',
    callbackTried: 'Tried a call-back',
    callbackDone: 'Completed a call-back',
    postRestored: 'Restored a post',
    postRemoved: 'Removed a post',
    authorBarred: 'Barred a post’s author',
    issueSaved: 'Saved an issue',
    issuePublished: 'Published an issue',
    issueUnpublished: 'Unpublished an issue',
    issueDeleted: 'Deleted an issue',
    accountErased: 'Erased an account'
  }
};
