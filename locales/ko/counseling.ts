export const chat = {
  title: '채팅',
  past: '지난 채팅',
  yourCounselor: '담당 상담사',
  forMembers: '상담은 사례 회원을 위한 서비스예요',
  forMembersText:
    '사례 회원은 담당 상담사와 전화와 채팅으로 상담해요. 주민이라면 누구나 문의할 수 있어요. 센터로 전화하거나 전화를 요청해 주세요.',
  notForEmergencies: '긴급 상황용이 아니에요. 위급할 때는 언제든 {{phone}}번으로 전화하세요.',
  readOnly: '사례 관리가 끝나 읽기만 할 수 있어요. 센터에는 언제든 전화하셔도 돼요.',
  empty: '아직 메시지가 없어요',
  emptyText: '짧은 인사로 시작해도 좋아요.',
  message: '메시지',
  send: '보내기',
  unread: '새 답장 {{count}}',
  afterHours: '다음 운영 시간에 답해 드려요',
  state: {
    sending: '보내는 중',
    failed: '보내지 못함',
    sent: '보냄',
    read: '읽음'
  },
  askWithdraw: {
    title: '이 메시지를 삭제할까요?',
    text: '이 휴대폰에서 지워져요.'
  },
  notice: '답장이 오면 메일로 알림',
  noticeDetail: '내용 없는 짧은 메일 한 통만 보내고, 답장을 읽기 전에는 더 보내지 않아요.',
  settle: '답장 필요 없음',
  settled: '답변 완료로 옮겼어요.'
};

export const callbacks = {
  ask: '전화 요청',
  askDetail: '운영 시간에 센터가 전화드려요',
  intro: '번호를 남기면 운영 시간에 상담사가 전화드려요.',
  phone: '전화번호',
  bestTime: '편한 시간',
  times: {
    any: '아무 때나',
    morning: '오전',
    afternoon: '오후'
  },
  voicemail: '음성 메시지 괜찮음',
  voicemailDetail: '다른 사람이 들을 수 있다면 꺼 두세요.',
  noVoicemail: '음성 메시지 금지',
  send: '요청 보내기',
  withdraw: '요청 취소',
  status: {
    waiting: '접수됨',
    tried: '통화 시도함',
    done: '통화 완료'
  },
  statusText: {
    waiting: '요청을 받았어요. {{phone}} 번호로 전화드릴게요.',
    tried: '{{phone}} 번호로 연결되지 않았어요. 다시 전화드릴게요.',
    done: '이야기 나눠 주셔서 고마워요. 언제든 다시 요청할 수 있어요.'
  },
  outcome: {
    tried: '받지 않음',
    done: '통화함'
  },
  emptyText: '전화를 요청한 주민이 여기에 나타나요.'
};
