export const chat = {
  title: 'Chat',
  past: 'Past chat',
  yourCounselor: 'your counselor',
  forMembers: 'Counseling is for case members',
  forMembersText:
    'A case member has a counselor of their own, by phone and chat. Any resident can ask about it: call the center, or ask us to call you.',
  notForEmergencies: 'Not for emergencies. In a crisis, call {{phone}} at any hour.',
  readOnly: 'Your case has ended, so this chat is read-only. You are always welcome to call the center.',
  empty: 'No messages yet',
  emptyText: 'A short hello is a fine way to begin.',
  message: 'Message',
  send: 'Send',
  unread: '{{count}} new',
  afterHours: 'Will be answered next working hours',
  state: {
    sending: 'Sending',
    failed: 'Not sent',
    sent: 'Sent',
    read: 'Read'
  },
  askWithdraw: {
    title: 'Delete this message?',
    text: 'It will be taken off this phone.'
  },
  notice: 'E-mail me when a reply is waiting',
  noticeDetail: 'One short mail with no content, and no more until you have read the reply.',
  settle: 'No reply needed',
  settled: 'Moved to answered.'
};

export const callbacks = {
  ask: 'Ask for a call',
  askDetail: 'The center calls you in working hours',
  intro: 'Leave a number, and a counselor will call during the center’s hours.',
  phone: 'Your phone number',
  bestTime: 'Best time',
  times: {
    any: 'Any time',
    morning: 'Morning',
    afternoon: 'Afternoon'
  },
  voicemail: 'Voicemail is safe',
  voicemailDetail: 'Leave this off if someone else might hear it.',
  noVoicemail: 'No voicemail',
  send: 'Send request',
  withdraw: 'Withdraw request',
  status: {
    waiting: 'Requested',
    tried: 'Tried to call',
    done: 'Called'
  },
  statusText: {
    waiting: 'The center has your request and will call {{phone}}.',
    tried: 'We couldn’t reach you on {{phone}}, and will try again.',
    done: 'Thank you for talking with us. You can ask again whenever you like.'
  },
  outcome: {
    tried: 'No answer',
    done: 'We spoke'
  },
  emptyText: 'Residents who ask for a call appear here.'
};
