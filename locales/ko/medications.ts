export const medications = {
  add: '약 추가',
  edit: '약 수정',
  empty: '등록한 약이 없어요',
  emptyText: '복용하는 약을 나만 볼 수 있게 보관해요.',
  today: '오늘의 복용',
  mine: '내 약',
  noDoses: '이날은 복용할 약이 없어요.',
  status: {
    taken: '복용함',
    skipped: '건너뜀',
    missed: '놓침'
  },
  mark: {
    taken: '복용했어요',
    skipped: '건너뛰기'
  },
  missedText: '그럴 수 있어요. 복용하셨다면 지금 기록해도 돼요.',
  takeNow: '방금 복용했어요',
  stop: '복용 중단',
  resume: '복용 재개',
  stopped: '중단됨',
  ended: '종료됨',
  askStop: {
    title: '중단한 약으로 표시할까요?',
    text: '복용 일정과 알림이 지금 끝나요. 기록은 남고, 다시 시작할 수 있어요.'
  },
  askDelete: {
    title: '이 약을 삭제할까요?',
    text: '복용 기록도 모두 지워져요. 기록을 남기려면 중단을 선택하세요.'
  },
  deleted: '약을 삭제했어요.',
  from: '{{date}}부터',
  until: '{{date}}까지',
  silent: '알림 꺼짐',
  name: '약 이름',
  strength: '함량',
  strengthHint: '예: 50mg',
  dose: '1회 용량',
  doseHint: '예: 1정',
  form: '제형',
  forms: {
    tablet: '알약',
    capsule: '캡슐',
    liquid: '물약',
    other: '기타'
  },
  asNeeded: '필요할 때',
  asNeededDetail: '정해진 시간 없이, 복용할 때 기록해요.',
  time: '시간 {{number}}',
  addTime: '시간 추가',
  days: '요일',
  remind: '알림 받기',
  start: '시작일',
  end: '종료일',
  noEnd: '종료일 없음',
  clearEnd: '종료일 지우기',
  notes: '메모',
  history: '복용 기록',
  last30: '최근 30일',
  taken: '{{due}}회 중 {{taken}}회 복용',
  caseEnded: {
    title: '복약 알림이 멈췄어요',
    text: '사례 관리가 끝나 채팅과 복약 관리는 읽기만 할 수 있어요. 계속 복용 중이라면 다른 알림을 설정해 주세요.'
  }
};

export const reminders = {
  body: {
    dose: '목록을 확인할 시간이에요.',
    lastDose: '목록을 확인할 시간이에요. 알림을 계속 받으려면 Ondol을 열어 주세요.',
    diary: '괜찮다면 잠시 나를 위한 시간을 가져 보세요.',
    test: '알림은 이렇게 보여요.'
  },
  labels: {
    channel: '알림',
    taken: '완료',
    snooze: '10분 뒤'
  },
  answered: {
    taken: '복용으로 기록했어요.',
    snoozed: '10분 뒤에 다시 알려 드릴게요.',
    several: '복용할 약이 여러 개예요. 복용한 약을 표시해 주세요.'
  },
  off: '알림이 울리지 않아요',
  denied: 'Ondol 알림이 꺼져 있어요. 다른 기능은 그대로 쓸 수 있어요.',
  notAsked: '이 휴대폰에서 아직 Ondol 알림을 허용하지 않았어요.',
  failing: '휴대폰에 알림을 등록하지 못했어요. 계속 시도할게요.',
  openSettings: '설정 열기',
  allow: '알림 허용',
  check: '잘 울리는지 확인하기',
  discreet: '알림에는 약이나 센터 이름이 나오지 않아요.',
  diary: '일기 알림',
  diaryDetail: '하루 한 번 가볍게 알려 드려요. 일기를 쓴 날은 건너뛰고, 일주일 동안 앱을 열지 않으면 쉬어요.',
  diaryTime: '시간',
  test: '시험 알림 보내기',
  testDetail: '5초 뒤에 도착해요',
  testSent: '곧 도착해요.',
  exact: '정확한 알람 허용',
  exactDetail: '허용하지 않으면 최대 한 시간 늦게 울릴 수 있어요'
};
