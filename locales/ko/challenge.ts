export const challenge = {
  invite: '스트레스가 쌓일 때 무엇이 도움이 되나요?',
  show: '보기',
  filters: {
    all: '전체',
    mine: '내 글',
    exercise: '운동',
    rest: '휴식',
    talk: '대화',
    hobby: '취미',
    mindfulness: '마음챙김',
    other: '기타'
  },
  empty: '아직 글이 없어요',
  emptyText: '나에게 도움이 된 작은 방법이 이웃에게도 힘이 될 수 있어요.',
  newPost: '새 글',
  editPost: '글 수정',
  post: '올리기',
  category: '분류',
  text: '나만의 방법',
  placeholder: '한두 문장이면 충분해요.',
  postedAs: '다른 사람에게는 별명으로만 보여요: {{name}}',
  you: '{{name}} (나)',
  cheer: '응원하기',
  cheers_other: '응원 {{count}}',
  cheerLabel: '응원하기, 지금까지 {{total}}개',
  optionsFor: '{{name}}님의 글 메뉴',
  askDelete: {
    title: '이 글을 삭제할까요?',
    text: '받은 응원도 함께 사라져요.'
  },
  deleted: '글을 삭제했어요.',
  report: '신고',
  askReason: {
    title: '어떤 점이 걱정되나요?',
    text: '운영 시간에 직원이 확인해요. 작성자는 누가 신고했는지 알 수 없어요.'
  },
  reasons: {
    worried: '이 사람이 걱정돼요',
    unkind: '비난이나 혐오 표현',
    unsafe: '위험한 조언',
    personal: '개인정보 노출',
    spam: '스팸이나 광고'
  },
  reported: '고마워요. 직원이 확인할게요.',
  block: '이 별명 차단',
  askBlock: {
    title: '이 별명을 차단할까요?',
    text: '이 사람의 글이 보이지 않게 되고, 상대는 알 수 없어요. ‘차단한 별명’에서 풀 수 있어요.'
  },
  blocked: '차단한 별명',
  unblock: '차단 해제',
  nobodyBlocked: '차단한 별명이 없어요',
  nobodyBlockedText: '글의 메뉴에서 별명을 차단할 수 있어요.',
  fate: {
    held: '센터에서 확인할 때까지 나와 직원만 볼 수 있어요.',
    hidden: '몇몇 이용자의 신고로, 직원이 확인할 때까지 가려져 있어요.',
    removed: '커뮤니티 약속에 따라 직원이 내린 글이에요.'
  },
  held: {
    title: '글을 남겨 주셔서 고마워요',
    text: '운영 시간에 센터에서 먼저 읽어 본 뒤 공개돼요. ‘내 글’에서 볼 수 있어요. 지금 많이 힘들다면 기다리지 말고 도움을 받으세요.'
  },
  rulesTitle: '커뮤니티 약속',
  rules: {
    kind: {
      title: '서로 다정하게',
      detail: '어떤 비난, 혐오, 괴롭힘도 안 돼요.'
    },
    private: {
      title: '익명을 지켜요',
      detail: '이름, 전화번호, 링크, 광고는 올리지 않아요.'
    },
    safe: {
      title: '안전하게',
      detail: '나에게 도움이 된 방법을 나눠요. 의학적 조언이나 자해 묘사는 빼 주세요.'
    },
    unwatched: {
      title: '긴급 상황용이 아니에요',
      detail: '직원은 운영 시간에만 글을 봐요. ‘지금 도움받기’는 언제든 열려 있어요.'
    }
  },
  enforcement: '약속을 어긴 글은 직원이 내리고, 작성자의 글쓰기를 제한할 수 있어요.',
  accept: '동의해요',
  qualities: {
    gentle: '부드러운',
    quiet: '조용한',
    warm: '따뜻한',
    brave: '용감한',
    sunny: '햇살 같은',
    cosy: '포근한',
    kind: '다정한',
    steady: '든든한',
    bright: '밝은',
    curious: '호기심 많은'
  },
  creatures: {
    otter: '수달',
    crane: '두루미',
    deer: '사슴',
    magpie: '까치',
    rabbit: '토끼',
    turtle: '거북이',
    whale: '고래',
    sparrow: '참새',
    bear: '곰',
    squirrel: '다람쥐'
  }
};
