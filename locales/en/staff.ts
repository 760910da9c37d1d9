export const staff = {
  queues: {
    Inbox: {
      label: 'Inbox',
      detail: 'waiting for a reply'
    },
    Callbacks: {
      label: 'Call-backs',
      detail: 'waiting for a call'
    },
    Reviews: {
      label: 'Report queue',
      detail: 'waiting for review'
    },
    Deletions: {
      label: 'Deletions',
      detail: 'due within 30 days'
    }
  },
  tools: {
    Members: {
      title: 'Member lookup',
      detail: 'Case status and counselors'
    },
    Issues: {
      title: 'Periodical editor',
      detail: 'Write and publish'
    },
    Team: {
      title: 'Team',
      detail: 'Counselors and caseloads'
    },
    Settings: {
      title: 'Center settings',
      detail: 'Numbers, hours and held words'
    },
    AuditLog: {
      title: 'Audit log',
      detail: 'Who did what, and when'
    }
  },
  roles: {
    resident: 'Resident',
    case_member: 'Case member',
    counselor: 'Counselor',
    manager: 'Manager'
  },
  waited: 'Waiting {{span}}',
  nothingWaiting: 'Nothing is waiting',
  search: 'Name or e-mail',
  nobody: 'Nobody found',
  nobodyText: 'Type the start of a name or of an e-mail address.',
  counselorIs: 'Counselor: {{name}}',
  caseload_one: '{{count}} case member',
  caseload_other: '{{count}} case members',
  grant: 'Make a case member',
  reassign: 'Change counselor',
  revoke: 'End the case',
  askRevoke: {
    title: 'End the case of {{name}}?',
    text: 'Their chat and medications become read-only, and their medication reminders stop.'
  },
  chooseCounselor: 'Choose a counselor',
  noOtherCounselor: 'There is no other counselor. A manager can add one.',
  handOver: 'Hand over the caseload',
  askHandOver: {
    title: 'Hand over all members of {{name}}?',
    text: 'Their chats move at once, members see who now answers, and each chooses again whether to share results.'
  },
  managersOnly: 'Only a manager can change a counselor’s account.',
  teamIntro:
    'A new colleague signs up in the app and confirms their e-mail. Then find them and choose “Make a counselor”.',
  findColleague: 'Add a counselor',
  addCounselor: {
    label: 'Make a counselor',
    text: 'They will be able to look up residents, open cases and work the queues.'
  },
  addManager: {
    label: 'Make a manager',
    text: 'They will also be able to change settings and staff, and read the audit log.'
  },
  removeManager: {
    label: 'Remove as manager',
    text: 'They stay a counselor.'
  },
  removeCounselor: {
    label: 'Remove from staff',
    text: 'They lose the staff area at once, and keep an ordinary account.'
  }
};

export const settings = {
  name: 'Center name',
  phone: 'Center number',
  crisisPhone: '24-hour crisis line',
  emergencyPhone: 'Emergency number',
  days: 'Open on',
  open: 'Opens',
  close: 'Closes',
  timezone: 'Time zone',
  holidays: 'Holidays',
  addHoliday: 'Add a date',
  words: 'Words that hold a post for review',
  wordsNote: 'One a line',
  saved: 'Saved, and live on every phone.'
};
