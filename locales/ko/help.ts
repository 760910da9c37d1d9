export const help = {
  title: '지금 도움받기',
  anyHour: '언제든 받는 전화번호',
  call: '{{phone}} 전화하기',
  crisisLine: '24시간 위기 상담',
  crisisText: '낮이든 밤이든 들어 줄 사람이 있어요. 말을 잘 고르지 않아도 괜찮아요.',
  emergency: '긴급 전화',
  emergencyText: '지금 누군가 위험하다면',
  trouble: {
    title: '문제가 생겼어요',
    screen: '화면을 보여 드리지 못했어요. 저장한 내용은 안전해요.',
    storage: '휴대폰 저장 공간이 응답하지 않아요. 다시 시도해 주세요.'
  }
};

export const center = {
  open: '운영 중',
  closed: '운영 종료',
  short: '센터',
  shortClosed: '센터(운영 종료)',
  openUntil: '{{time}}까지',
  opensToday: '{{time}}에 열어요',
  opensOn: '{{day}} {{time}}에 열어요',
  inCenterTime: '{{line}} (센터 시간 기준)',
  mayNotAnswer: '전화는 걸 수 있지만 받지 못할 수 있어요.',
  hours: '상담 시간',
  holidays: '휴무일',
  address: '주소',
  inquiries: '일반 문의도 같은 시간에 받아요.'
};

export const breathing = {
  title: '1분 호흡',
  hint: '안내에 맞춰 천천히 여섯 번',
  start: '시작',
  stop: '멈추기',
  ready: {
    title: '준비되면 시작해요',
    text: '편한 자세로 앉거나 누우세요.'
  },
  in: {
    title: '들이쉬세요',
    text: '넷을 세며 부드럽게.'
  },
  out: {
    title: '내쉬세요',
    text: '여섯을 세며 천천히.'
  },
  done: {
    title: '1분이 지났어요',
    text: '잠시 머물러도, 한 번 더 해도 좋아요.'
  }
};
