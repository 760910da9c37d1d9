export const checkups = {
  intro: 'A few quiet minutes to see how you are. Your results are private.',
  introShared: 'A few quiet minutes to see how you are. You share results with your counselor.',
  questions_one: '{{count}} question',
  questions_other: '{{count}} questions',
  underWay: 'In progress',
  none: 'No checkups yet',
  noneText: 'The center hasn’t made them available. Please look again later.',
  about: 'About this checkup',
  ownText:
    'Its scoring follows the {{scale}}. The wording is Ondol’s own, while the score ranges were tested with the published wording, so take your result as a guide.',
  officialText: 'This is the {{scale}}, in the official wording that the center holds.',
  restart: 'Start over',
  askRestart: {
    title: 'Start over?',
    text: 'Your answers so far will be cleared.'
  },
  progress: 'Progress',
  opening: 'Before we begin',
  submit: 'Submit',
  score: 'Score {{score}} of {{max}}',
  contact: 'Contact the center',
  retake: 'Retake',
  crisisTitle: 'You don’t have to face this alone',
  crisisText:
    'You said you’ve had thoughts of dying or of harming yourself. Please talk to someone now. Nobody has been alerted by this checkup.',
  delete: 'Delete result',
  askDelete: {
    title: 'Delete this result?',
    text: 'It will leave your history on every device.'
  },
  history: 'History',
  noResults: 'No results yet',
  noResultsText: 'After a checkup, you can see here how things change.',
  choose: 'Choose a checkup',
  latest: 'Latest: {{score}} of {{max}}.',
  previous: 'The time before: {{score}}.',
  change: {
    better: 'That is clearly better.',
    worse: 'That is clearly higher, and may be worth talking about.',
    similar: 'That is about the same.'
  }
};

export const sharing = {
  label: 'Share checkup results',
  detail:
    'Only {{name}} would see them: every past and future score and answer, including any about self-harm. Never your diary, medicines or safety plan. Turn it off at any time.',
  results: 'Shared results',
  notShared: 'Results aren’t shared',
  notSharedText: 'The member can turn sharing on under Counseling. It is their choice.',
  noResultsText: 'Sharing is on. Results will appear here after a checkup.',
  crisis: 'On {{date}} this member reported thoughts of death or self-harm.',
  selfHarm: 'Self-harm item: {{answer}}',
  aboveZero: 'above zero'
};
