export const diary = {
  entry: 'Diary entry',
  newEntry: 'New entry',
  write: 'Start writing',
  empty: 'Write your first entry.',
  emptyText: 'A mood alone is enough. Nobody else can open it in the app.',
  date: 'Date',
  mood: 'Mood',
  moods: {
    '1': 'Heavy',
    '2': 'Low',
    '3': 'Okay',
    '4': 'Good',
    '5': 'Great'
  },
  words: 'Your words',
  placeholder: 'Write as much or as little as you like.',
  formats: {
    bold: 'Bold',
    italic: 'Italic',
    underline: 'Underline',
    unorderedList: 'Bulleted list',
    orderedList: 'Numbered list'
  },
  moodOnly: 'Just a mood',
  draft: 'Draft',
  noWordsYet: 'No words yet',
  overruled: 'This entry was changed on two devices. The earlier words are kept here.',
  delete: 'Delete entry',
  deleted: 'Entry deleted.',
  askDelete: {
    title: 'Delete this entry?',
    text: 'It will be erased from all your devices, and can’t be brought back.'
  }
};

export const lookingBack = {
  title: 'Look back',
  search: 'Search',
  searchField: 'Search your diary',
  anyMood: 'Any mood',
  found_one: '{{count}} entry',
  found_other: '{{count}} entries',
  noMatch: 'Nothing matches',
  noMatchText: 'Try fewer words, or another mood.',
  stillReading: 'Opening your older entries…',
  earlier: 'Previous month',
  later: 'Next month',
  period: 'Period',
  spans: {
    '30': 'Month',
    '90': '3 months',
    '365': 'Year'
  },
  average_one: 'Average mood {{average}} of 5, over {{count}} day with an entry.',
  average_other: 'Average mood {{average}} of 5, over {{count}} days with an entry.',
  nothingWritten: 'No entries in this period.'
};
