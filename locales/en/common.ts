export const appName = 'Ondol';

export const languageName = 'English';

export const tabs = {
  Home: 'Home',
  Staff: 'Staff',
  Diary: 'Diary',
  Checkup: 'Checkup',
  Challenge: 'Challenge',
  More: 'More'
};

export const common = {
  back: 'Back',
  next: 'Next',
  goBack: 'Go back',
  cancel: 'Cancel',
  choose: 'Choose',
  continue: 'Continue',
  save: 'Save',
  saved: 'Saved.',
  edit: 'Edit',
  delete: 'Delete',
  undo: 'Undo',
  discard: 'Discard changes',
  removeNamed: 'Remove {{name}}',
  retry: 'Retry',
  options: 'Options',
  understood: 'I understand',
  done: 'Done.',
  working: 'One moment…',
  loading: 'Loading',
  notLoaded: 'This didn’t load',
  notHere: 'No longer here',
  offlineCopy: 'Offline · showing a saved copy',
  stepOf: '{{number}} of {{total}}',
  checkFields: 'Please look at the marked fields.',
  email: 'E-mail',
  password: 'Password',
  passwordRule: '8 characters or more',
  showTyping: 'Show what I type',
  hideTyping: 'Hide what I type',
  hideKeyboard: 'Hide the keyboard',
  leave: {
    title: 'Leave without saving?',
    text: 'What you changed here won’t be kept.',
    label: 'Discard changes'
  }
};

export const dates = {
  long: 'dddd, MMMM D',
  short: 'ddd, MMM D',
  dated: 'MMM D, YYYY',
  dayCell: 'MMM D, YYYY',
  month: 'MMMM YYYY',
  today: 'Today',
  yesterday: 'Yesterday',
  tomorrow: 'Tomorrow',
  daily: 'Every day',
  days_one: '{{count}} day',
  days_other: '{{count}} days',
  hours_one: '{{count}} hour',
  hours_other: '{{count}} hours',
  minutes: '{{count}} min'
};

export const sync = {
  state: {
    waiting: 'On this phone',
    failed: 'Sync failed'
  },
  failed_one: '{{count}} change couldn’t be synced. It is safe on this phone.',
  failed_other: '{{count}} changes couldn’t be synced. They are safe on this phone.',
  restoring: 'Bringing your records to this phone: {{count}} so far.',
  unreadable_one: '{{count}} record on this phone couldn’t be opened. Nothing has been erased.',
  unreadable_other: '{{count}} records on this phone couldn’t be opened. Nothing has been erased.',
  repair: 'Try to restore',
  repaired: 'Everything that could be restored is back.',
  sessionLost: 'Please enter your password again so that Ondol can sync. Everything is still on this phone.',
  reconnect: 'Sign in again',
  reconnectText: 'Enter the password for {{email}}.'
};
