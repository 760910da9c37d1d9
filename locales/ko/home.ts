export const home = {
  hello: '{{name}}님, 안녕하세요',
  promptLabel: '오늘의 질문',
  prompts: [
    '이번 주를 어떤 마음으로 시작하나요?',
    '오늘 마음에 머무는 생각은 무엇인가요?',
    '지금 몸은 어떤 느낌인가요?',
    '오늘 조금이라도 도움이 된 것은요?',
    '내려놓고 싶은 것이 있나요?',
    '오늘 나에게 필요한 것은 무엇인가요?',
    '이번 한 주는 어땠나요?'
  ],
  moodSaved: '일기에 저장했어요.',
  addWords: '몇 마디 더 적기',
  lastEntry: '마지막 일기: {{day}}',
  latestCheckup: '최근 검진',
  nextDose: '다음 복용',
  general: '내 정보와 센터'
};

export const places = {
  Diary: {
    title: '일기'
  },
  Checkup: {
    title: '자가검진'
  },
  Challenge: {
    title: '챌린지'
  },
  Periodicals: {
    title: '소식지',
    detail: '센터가 전하는 짧은 읽을거리'
  },
  Counseling: {
    title: '상담',
    detail: '센터와 이야기하기'
  },
  Medications: {
    title: '복약 관리',
    detail: '복용 기록과 알림'
  },
  SafetyPlan: {
    title: '안전 계획',
    detail: '힘든 순간을 위한 나만의 순서'
  },
  Summary: {
    title: '진료용 요약',
    detail: '진료나 상담에 가져갈 한 장'
  },
  Reminders: {
    title: '알림'
  },
  Contact: {
    title: '연락처와 운영 시간'
  },
  Disclaimer: {
    title: '이용 전 안내'
  },
  Privacy: {
    title: '개인정보 안내'
  },
  Account: {
    title: '계정'
  }
};
