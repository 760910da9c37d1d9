export const diary = {
  entry: '일기',
  newEntry: '새 일기',
  write: '쓰기 시작',
  empty: '첫 일기를 써 보세요.',
  emptyText: '기분만 남겨도 충분해요. 앱에서는 나만 볼 수 있어요.',
  date: '날짜',
  mood: '기분',
  moods: {
    '1': '힘듦',
    '2': '울적',
    '3': '보통',
    '4': '좋음',
    '5': '최고'
  },
  words: '일기 내용',
  placeholder: '길어도 짧아도 괜찮아요.',
  formats: {
    bold: '굵게',
    italic: '기울임',
    underline: '밑줄',
    unorderedList: '글머리 목록',
    orderedList: '번호 목록'
  },
  moodOnly: '기분만 기록',
  draft: '쓰던 글',
  noWordsYet: '아직 내용이 없어요',
  overruled: '이 일기를 두 기기에서 바꿨어요. 먼저 쓴 글은 여기에 남겨 두었어요.',
  delete: '일기 삭제',
  deleted: '일기를 삭제했어요.',
  askDelete: {
    title: '이 일기를 삭제할까요?',
    text: '모든 기기에서 지워지고 되돌릴 수 없어요.'
  }
};

export const lookingBack = {
  title: '돌아보기',
  search: '검색',
  searchField: '일기에서 찾기',
  anyMood: '모든 기분',
  found_other: '일기 {{count}}개',
  noMatch: '찾는 일기가 없어요',
  noMatchText: '단어를 줄이거나 다른 기분을 골라 보세요.',
  stillReading: '예전 일기를 여는 중이에요…',
  earlier: '이전 달',
  later: '다음 달',
  period: '기간',
  spans: {
    '30': '한 달',
    '90': '3개월',
    '365': '1년'
  },
  average_other: '일기를 쓴 {{count}}일의 평균 기분은 5점 중 {{average}}점이에요.',
  nothingWritten: '이 기간에는 일기가 없어요.'
};
