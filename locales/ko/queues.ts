export const inbox = {
  unanswered: '답변 대기',
  answered: '답변 완료',
  reply: '답장: {{text}}',
  empty: '담당 회원이 없어요',
  emptyText: '사례를 배정받으면 채팅이 여기에 나타나요.'
};

export const reviews = {
  worried: '걱정된다는 신고',
  others: '검토할 글',
  emptyText: '보류되거나 신고된 글이 여기에 나타나요.',
  state: {
    visible: '신고됨, 공개 중',
    hidden: '신고로 가려짐',
    link: '보류: 링크 포함',
    phone: '보류: 전화번호 포함',
    word: '보류: 검토 단어 포함'
  },
  asReported: '신고 당시: {{text}}',
  decide: '처리하기',
  keep: '글 유지',
  restore: '글 공개',
  remove: '글 내리기',
  askRemove: {
    title: '이 글을 내릴까요?',
    text: '작성자에게는 직원이 내렸다고 표시돼요.'
  },
  bar: '글 내리고 글쓰기 제한',
  askBar: {
    title: '작성자의 글쓰기를 제한할까요?',
    text: '글이 내려가고 다시 글을 쓸 수 없게 돼요. 작성자가 누구인지는 알 수 없어요.'
  }
};

export const deletions = {
  intro: '처리하지 않은 요청은 30일이 되기 전에 자동으로 삭제돼요.',
  emptyText: '계정 삭제 요청이 여기에 나타나요.',
  daysLeft_other: '{{count}}일 남음',
  erase: '모두 삭제',
  ask: {
    title: '{{name}}님의 정보를 모두 삭제할까요?',
    text: '계정, 기록, 채팅, 게시글이 영구 삭제되고 확인 메일이 발송돼요.'
  },
  progress: '삭제 진행 상황',
  erased: '삭제하고 확인 메일을 보냈어요.',
  erasedUnmailed: '삭제했지만 확인 메일은 보내지 못했어요.'
};

export const audit = {
  empty: '아직 기록이 없어요',
  emptyText: '직원의 업무 처리가 내용 없이 여기에 기록돼요.',
  by: '처리: {{name}}',
  about: '대상: {{name}}',
  erasedPerson: '삭제된 계정',
  actions: {
    caseGranted: '사례 등록',
    caseReassigned: '담당 상담사 변경',
    caseRevoked: '사례 종료',
    replied: '채팅 답장',
    threadSettled: '답장 필요 없음 처리',
    counselorAdded: '상담사 추가',
    counselorRemoved: '상담사 제외',
    managerAdded: '관리자 지정',
    managerRemoved: '관리자 해제',
    caseloadTaken: '담당 회원 인계',
    caseloadGiven: '담당 회원 인수',
    settingsChanged: '설정 변경',
    callbackTried: '전화 시도',
    callbackDone: '전화 완료',
    postRestored: '글 공개',
    postRemoved: '글 내림',
    authorBarred: '작성자 글쓰기 제한',
    issueSaved: '소식지 저장',
    issuePublished: '소식지 발행',
    issueUnpublished: '소식지 발행 취소',
    issueDeleted: '소식지 삭제',
    accountErased: '계정 삭제'
  }
};
