export const plan = {
  title: 'My safety plan',
  hint: 'The steps you chose for a moment like this',
  howToUse: 'Start at the top. If a step isn’t enough, go on to the next.',
  invite: {
    title: 'Write it on a calmer day',
    text: 'Six short steps, ready for a hard moment. It works offline, and nobody else can open it in the app.'
  },
  start: 'Write my plan',
  finish: 'Save and close',
  blank: 'Nothing here yet.',
  words: 'In your own words',
  notes: 'Notes',
  addContact: 'Add a person',
  removeContact: 'Remove person {{number}}',
  contactName: 'Name {{number}}',
  contactPhone: 'Phone {{number}}',
  steps: {
    signs: {
      title: 'My warning signs',
      guide: 'What do you notice when things begin to get hard?',
      example: 'I stop answering messages.'
    },
    alone: {
      title: 'What I can do alone',
      guide: 'What has carried you through a bad hour before?',
      example: 'A warm shower, then one familiar album.'
    },
    distractions: {
      title: 'People and places that distract me',
      guide: 'Where could you go, or whom could you see, without having to explain?',
      example: 'The library. My sister and her dog.'
    },
    people: {
      title: 'People I can ask for help',
      guide: 'Whom could you tell that you’re not okay? You can call them from your plan.',
      example: 'I can say: I need some company.'
    },
    professionals: {
      title: 'Professionals I can call',
      guide: 'The crisis line, the emergency number and the center are already in your plan. Add anyone else.',
      example: 'My clinic is open on Saturday mornings.'
    },
    surroundings: {
      title: 'Making my surroundings safe',
      guide: 'What could you put out of reach, and who could help with that?',
      example: 'I stay in the living room, near others.'
    }
  }
};

export const summary = {
  intro: 'Made on this phone, for you to hand over. It never includes what you wrote in your diary.',
  include: 'Include',
  parts: {
    mood: 'Mood trend',
    checkups: 'Checkup scores',
    medicines: 'Medicines and doses',
    plan: 'Safety plan'
  },
  preview: 'Preview',
  print: 'Print',
  share: 'Share PDF',
  nothing: 'Nothing recorded.',
  earlier_one: 'and {{count}} earlier result',
  earlier_other: 'and {{count}} earlier results',
  asNeeded_one: 'Taken as needed {{count}} time',
  asNeeded_other: 'Taken as needed {{count}} times',
  noLongerTaken: 'No longer taken',
  selfReported: 'These figures were entered by the person themselves.'
};
