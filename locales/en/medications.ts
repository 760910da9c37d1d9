export const medications = {
  add: 'Add a medicine',
  edit: 'Edit medicine',
  empty: 'No medicines yet',
  emptyText: 'What you take is kept here, for your eyes only.',
  today: 'Today’s doses',
  mine: 'My medicines',
  noDoses: 'No doses on this day.',
  status: {
    taken: 'Taken',
    skipped: 'Skipped',
    missed: 'Missed'
  },
  mark: {
    taken: 'Mark taken',
    skipped: 'Skip'
  },
  missedText: 'It happens. If you did take it, you can still mark it.',
  takeNow: 'I took one just now',
  stop: 'Stop this medicine',
  resume: 'Resume this medicine',
  stopped: 'Stopped',
  ended: 'Ended',
  askStop: {
    title: 'Mark it as stopped?',
    text: 'Its doses and reminders end now. Its history stays, and you can resume it.'
  },
  askDelete: {
    title: 'Delete this medicine?',
    text: 'Its whole history goes too. To keep that, stop it instead.'
  },
  deleted: 'Medicine deleted.',
  from: 'From {{date}}',
  until: 'Until {{date}}',
  silent: 'Reminders off',
  name: 'Name',
  strength: 'Strength',
  strengthHint: 'e.g. 50 mg',
  dose: 'Dose',
  doseHint: 'e.g. 1 tablet',
  form: 'Form',
  forms: {
    tablet: 'Tablet',
    capsule: 'Capsule',
    liquid: 'Liquid',
    other: 'Other'
  },
  asNeeded: 'As needed',
  asNeededDetail: 'No set times. Log a dose when you take one.',
  time: 'Time {{number}}',
  addTime: 'Add a time',
  days: 'Days',
  remind: 'Remind me',
  start: 'Start date',
  end: 'End date',
  noEnd: 'No end date',
  clearEnd: 'Remove the end date',
  notes: 'Notes',
  history: 'Dose history',
  last30: 'Last 30 days',
  taken: '{{taken}} of {{due}} doses taken',
  caseEnded: {
    title: 'Medication reminders have stopped',
    text: 'Your case has ended, so chat and medications are now read-only. If you still take medicine, please set another reminder.'
  }
};

export const reminders = {
  body: {
    dose: 'It’s time for something on your list.',
    lastDose: 'It’s time for something on your list. Please open Ondol to keep reminders coming.',
    diary: 'A quiet moment for yourself, if you’d like one.',
    test: 'This is how a reminder will look.'
  },
  labels: {
    channel: 'Reminders',
    taken: 'Taken',
    snooze: 'Snooze'
  },
  answered: {
    taken: 'Marked as taken.',
    snoozed: 'You’ll be reminded in ten minutes.',
    several: 'More than one dose is due. Mark the ones you took.'
  },
  off: 'Reminders can’t ring',
  denied: 'Notifications are turned off for Ondol. Everything else here still works.',
  notAsked: 'This phone hasn’t yet allowed Ondol to send notifications.',
  failing: 'The phone didn’t accept the reminders. Ondol will keep trying.',
  openSettings: 'Open settings',
  allow: 'Allow notifications',
  check: 'Check that they ring',
  discreet: 'A reminder never names a medicine or the center.',
  diary: 'Diary reminder',
  diaryDetail: 'One gentle nudge, skipped on days you have written. It rests if you stay away for a week.',
  diaryTime: 'Time',
  test: 'Send a test reminder',
  testDetail: 'It arrives in five seconds',
  testSent: 'On its way.',
  exact: 'Allow exact alarms',
  exactDetail: 'Without this, Android may ring up to an hour late'
};
