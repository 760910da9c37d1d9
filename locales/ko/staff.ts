export const staff = {
  queues: {
    Inbox: {
      label: '상담함',
      detail: '답장 대기'
    },
    Callbacks: {
      label: '전화 요청',
      detail: '전화 대기'
    },
    Reviews: {
      label: '신고 검토',
      detail: '검토 대기'
    },
    Deletions: {
      label: '삭제 요청',
      detail: '30일 안에 처리'
    }
  },
  tools: {
    Members: {
      title: '회원 찾기',
      detail: '사례 등록과 담당 배정'
    },
    Issues: {
      title: '소식지 편집',
      detail: '쓰고 발행하기'
    },
    Team: {
      title: '직원',
      detail: '상담사와 담당 회원'
    },
    Settings: {
      title: '센터 설정',
      detail: '전화번호, 운영 시간, 검토 단어'
    },
    AuditLog: {
      title: '업무 기록',
      detail: '누가 언제 무엇을 했는지'
    }
  },
  roles: {
    resident: '주민',
    case_member: '사례 회원',
    counselor: '상담사',
    manager: '관리자'
  },
  waited: '{{span}} 대기',
  nothingWaiting: '기다리는 일이 없어요',
  search: '이름 또는 이메일',
  nobody: '찾는 사람이 없어요',
  nobodyText: '이름이나 이메일의 앞부분을 입력해 보세요.',
  counselorIs: '담당: {{name}}',
  caseload_other: '담당 회원 {{count}}명',
  grant: '사례 회원으로 등록',
  reassign: '담당 상담사 바꾸기',
  revoke: '사례 종료',
  askRevoke: {
    title: '{{name}}님의 사례를 종료할까요?',
    text: '채팅과 복약 관리는 읽기만 가능해지고 복약 알림이 멈춰요.'
  },
  chooseCounselor: '상담사 고르기',
  noOtherCounselor: '다른 상담사가 없어요. 관리자가 추가할 수 있어요.',
  handOver: '담당 회원 인계',
  askHandOver: {
    title: '{{name}}님의 담당 회원을 모두 인계할까요?',
    text: '채팅이 바로 옮겨지고 회원에게 새 담당자가 표시돼요. 결과 공유 여부는 회원이 다시 정해요.'
  },
  managersOnly: '상담사 계정은 관리자만 바꿀 수 있어요.',
  teamIntro: '새 동료가 앱에 가입하고 이메일을 인증하면, 회원 찾기에서 ‘상담사로 지정’을 선택하세요.',
  findColleague: '상담사 추가',
  addCounselor: {
    label: '상담사로 지정',
    text: '회원을 찾고, 사례를 등록하고, 대기 업무를 처리할 수 있게 돼요.'
  },
  addManager: {
    label: '관리자로 지정',
    text: '설정과 직원을 바꾸고 업무 기록도 볼 수 있게 돼요.'
  },
  removeManager: {
    label: '관리자 해제',
    text: '상담사 권한은 그대로 남아요.'
  },
  removeCounselor: {
    label: '직원에서 제외',
    text: '업무 화면을 바로 쓸 수 없게 되고 일반 계정만 남아요.'
  }
};

export const settings = {
  name: '센터 이름',
  phone: '센터 전화번호',
  crisisPhone: '24시간 위기 상담 번호',
  emergencyPhone: '긴급 전화번호',
  days: '운영 요일',
  open: '여는 시간',
  close: '닫는 시간',
  timezone: '시간대',
  holidays: '휴무일',
  addHoliday: '날짜 추가',
  words: '검토 후 공개할 단어',
  wordsNote: '한 줄에 하나',
  saved: '저장했어요. 모든 휴대폰에 바로 반영돼요.'
};
