export const home = {
  hello: 'Hello, {{name}}',
  promptLabel: 'Today’s question',
  prompts: [
    'How are you starting the week?',
    'What is on your mind today?',
    'How does your body feel right now?',
    'What helped today, even a little?',
    'What would you like to set down?',
    'What do you need today?',
    'How has this week treated you?'
  ],
  moodSaved: 'Saved to your diary.',
  addWords: 'Add a few words',
  lastEntry: 'Last entry: {{day}}',
  latestCheckup: 'Latest checkup',
  nextDose: 'Next dose',
  general: 'You and the center'
};

export const places = {
  Diary: {
    title: 'Diary'
  },
  Checkup: {
    title: 'Checkups'
  },
  Challenge: {
    title: 'Challenge'
  },
  Periodicals: {
    title: 'Periodicals',
    detail: 'Short reads from the center'
  },
  Counseling: {
    title: 'Counseling',
    detail: 'Talk with the center'
  },
  Medications: {
    title: 'Medications',
    detail: 'Doses and reminders'
  },
  SafetyPlan: {
    title: 'Safety plan',
    detail: 'Your own steps for a hard moment'
  },
  Summary: {
    title: 'Visit summary',
    detail: 'A page to bring to an appointment'
  },
  Reminders: {
    title: 'Reminders'
  },
  Contact: {
    title: 'Contact & hours'
  },
  Disclaimer: {
    title: 'Disclaimer'
  },
  Privacy: {
    title: 'Privacy notice'
  },
  Account: {
    title: 'Account'
  }
};
