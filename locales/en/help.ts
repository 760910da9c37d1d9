export const help = {
  title: 'Get help now',
  anyHour: 'Numbers that answer at any hour',
  call: 'Call {{phone}}',
  crisisLine: '24-hour crisis line',
  crisisText: 'Someone will listen, day or night. You don’t need the right words.',
  emergency: 'Emergency',
  emergencyText: 'If anyone is in danger right now',
  trouble: {
    title: 'Ondol ran into a problem',
    screen: 'This screen couldn’t be shown. What you saved is safe.',
    storage: 'This phone’s storage isn’t answering. Please try again.'
  }
};

export const center = {
  open: 'Open',
  closed: 'Closed',
  short: 'Center',
  shortClosed: 'Center (closed now)',
  openUntil: 'Until {{time}}',
  opensToday: 'Opens at {{time}}',
  opensOn: 'Opens {{day}} at {{time}}',
  inCenterTime: '{{line}}, center time',
  mayNotAnswer: 'You can still call, but nobody may answer.',
  hours: 'Counseling hours',
  holidays: 'Also closed',
  address: 'Address',
  inquiries: 'General inquiries are handled in the same hours.'
};

export const breathing = {
  title: 'A minute of breathing',
  hint: 'Six slow breaths, paced for you',
  start: 'Start',
  stop: 'Stop',
  ready: {
    title: 'When you’re ready',
    text: 'Sit or lie however is comfortable.'
  },
  in: {
    title: 'Breathe in',
    text: 'Gently, for a count of four.'
  },
  out: {
    title: 'Breathe out',
    text: 'Slowly, for a count of six.'
  },
  done: {
    title: 'That was a minute',
    text: 'Stay here a moment, or go again.'
  }
};
