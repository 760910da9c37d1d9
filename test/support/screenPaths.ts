// Each entry maps a screen's name to its tab, followed by the buttons that lead from that tab to the screen.

export const REMOTE_SCREEN_PATHS = {
  checkups: ['Checkup'],
  challenge: ['Challenge'],
  periodicals: ['More', 'Periodicals'],
  counseling: ['More', 'Counseling']
};

export const RESIDENT_SCREEN_PATHS = {
  home: ['Home'],
  diary: ['Diary'],
  lookingBack: ['Diary', 'Look back'],
  search: ['Diary', 'Search'],
  history: ['Checkup', 'History'],
  plan: ['More', 'Safety plan'],
  summary: ['More', 'Visit summary'],
  ...REMOTE_SCREEN_PATHS
};

/** These refer to the sample center's data. */
export const MEMBER_SCREEN_PATHS = {
  help: ['Home', 'Get help now'],
  breathing: ['Home', 'Get help now', 'A minute of breathing'],
  editor: ['Diary', /Walked home/],
  editorMenu: ['Diary', /Walked home/, 'Options'],
  question: ['Checkup', 'Panic'],
  result: ['Home', 'Latest checkup'],
  postEditor: ['Challenge', 'New post'],
  report: ['Challenge', 'Options', 'Report'],
  blocked: ['Challenge', 'Options', 'Block this alias', 'Block this alias', 'Blocked aliases'],
  more: ['More'],
  issue: ['More', 'Periodicals', /Awake at two/],
  chat: ['More', 'Counseling', 'Chat'],
  medications: ['More', 'Medications'],
  medicationEditor: ['More', 'Medications', 'Add a medicine'],
  timePicker: ['More', 'Medications', 'Add a medicine', 'Time 1'],
  datePicker: ['More', 'Medications', 'Add a medicine', 'Start date'],
  doseHistory: ['More', 'Medications', 'Dose history'],
  planEditor: ['More', 'Safety plan', 'Edit: People I can'],
  reminders: ['More', 'Reminders'],
  contact: ['More', 'Contact'],
  callback: ['More', 'Contact', 'Ask for a call'],
  disclaimer: ['More', 'Disclaimer'],
  privacy: ['More', 'Privacy notice'],
  account: ['More', 'Account'],
  changeName: ['More', 'Account', 'Change name'],
  changePassword: ['More', 'Account', 'Change password']
};

export const STAFF_SCREEN_PATHS = {
  staff: ['Staff'],
  inbox: ['Staff', 'Inbox'],
  callbacks: ['Staff', 'Call-backs'],
  reviews: ['Staff', 'Report queue'],
  deletions: ['Staff', 'Deletions'],
  members: ['Staff', 'Member lookup'],
  issues: ['Staff', 'Periodical editor'],
  team: ['Staff', 'Team'],
  settings: ['Staff', 'Center settings'],
  auditLog: ['Staff', 'Audit log']
};
