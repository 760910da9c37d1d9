export const appName = 'Ondol';

export const languageName = '한국어';

export const tabs = {
  Home: '홈',
  Staff: '업무',
  Diary: '일기',
  Checkup: '자가검진',
  Challenge: '챌린지',
  More: '더보기'
};

export const common = {
  back: '이전',
  next: '다음',
  goBack: '뒤로 가기',
  cancel: '취소',
  choose: '선택',
  continue: '계속',
  save: '저장',
  saved: '저장했어요.',
  edit: '수정',
  delete: '삭제',
  undo: '되돌리기',
  discard: '변경 내용 버리기',
  removeNamed: '{{name}} 빼기',
  retry: '다시 시도',
  options: '메뉴',
  understood: '알겠어요',
  done: '처리했어요.',
  working: '잠시만요…',
  loading: '불러오는 중',
  notLoaded: '불러오지 못했어요',
  notHere: '지금은 없어요',
  offlineCopy: '오프라인 · 저장된 내용이에요',
  stepOf: '{{number}} / {{total}}',
  checkFields: '표시된 항목을 확인해 주세요.',
  email: '이메일',
  password: '비밀번호',
  passwordRule: '8자 이상',
  showTyping: '입력한 내용 보기',
  hideTyping: '입력한 내용 가리기',
  hideKeyboard: '키보드 내리기',
  leave: {
    title: '저장하지 않고 나갈까요?',
    text: '여기서 바꾼 내용은 남지 않아요.',
    label: '변경 내용 버리기'
  }
};

export const dates = {
  long: 'M월 D일 dddd',
  short: 'M월 D일 (ddd)',
  dated: 'YYYY년 M월 D일',
  // Voice control matches the visible day number as a separate word.
  dayCell: 'YYYY. M. D.',
  month: 'YYYY년 M월',
  today: '오늘',
  yesterday: '어제',
  tomorrow: '내일',
  daily: '매일',
  days_other: '{{count}}일',
  hours_other: '{{count}}시간',
  minutes: '{{count}}분'
};

export const sync = {
  state: {
    waiting: '이 휴대폰에 저장됨',
    failed: '동기화 실패'
  },
  failed_other: '변경 {{count}}건을 동기화하지 못했어요. 이 휴대폰에는 안전하게 남아 있어요.',
  restoring: '기록을 이 휴대폰으로 가져오고 있어요. 지금까지 {{count}}건이에요.',
  unreadable_other: '이 휴대폰의 기록 {{count}}건을 열지 못했어요. 지워진 것은 없어요.',
  repair: '복구해 보기',
  repaired: '복구할 수 있는 기록은 모두 되찾았어요.',
  sessionLost: '동기화하려면 비밀번호를 다시 입력해 주세요. 기록은 모두 이 휴대폰에 그대로 있어요.',
  reconnect: '다시 로그인',
  reconnectText: '{{email}} 계정의 비밀번호를 입력해 주세요.'
};
