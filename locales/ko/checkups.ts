export const checkups = {
  intro: '잠시 내 마음을 살펴보세요. 결과는 나만 볼 수 있어요.',
  introShared: '잠시 내 마음을 살펴보세요. 결과는 담당 상담사와 공유 중이에요.',
  questions_other: '{{count}}문항',
  underWay: '진행 중',
  none: '아직 검진이 없어요',
  noneText: '센터에서 준비하고 있어요. 나중에 다시 확인해 주세요.',
  about: '이 검진에 대하여',
  ownText:
    '채점은 {{scale}} 척도를 따라요. 문항은 Ondol이 새로 쓴 것이고 점수 구간은 원문으로 검증된 것이니, 결과는 참고로만 봐 주세요.',
  officialText: '센터가 보유한 {{scale}} 척도의 공식 문항이에요.',
  restart: '처음부터 다시',
  askRestart: {
    title: '처음부터 다시 할까요?',
    text: '지금까지의 답이 지워져요.'
  },
  progress: '진행 상황',
  opening: '시작하기 전에',
  submit: '제출',
  score: '{{max}}점 중 {{score}}점',
  contact: '센터에 연락하기',
  retake: '다시 하기',
  crisisTitle: '혼자 견디지 않아도 돼요',
  crisisText:
    '죽음이나 자해를 생각한 적이 있다고 답하셨어요. 지금 누군가와 이야기해 주세요. 이 검진으로 연락을 받은 사람은 아무도 없어요.',
  delete: '결과 삭제',
  askDelete: {
    title: '이 결과를 삭제할까요?',
    text: '모든 기기의 기록에서 사라져요.'
  },
  history: '지난 결과',
  noResults: '아직 결과가 없어요',
  noResultsText: '검진을 하면 여기서 변화를 볼 수 있어요.',
  choose: '검진 고르기',
  latest: '최근 점수는 {{max}}점 중 {{score}}점이에요.',
  previous: '그 전에는 {{score}}점이었어요.',
  change: {
    better: '뚜렷이 나아졌어요.',
    worse: '뚜렷이 높아졌어요. 이야기를 나눠 보면 좋겠어요.',
    similar: '비슷한 수준이에요.'
  }
};

export const sharing = {
  label: '검진 결과 공유',
  detail:
    '{{name}}님만 볼 수 있어요. 자해 관련 응답을 포함해 지금까지와 앞으로의 모든 점수와 응답이 보여요. 일기, 약, 안전 계획은 보이지 않아요. 언제든 끌 수 있어요.',
  results: '공유된 결과',
  notShared: '공유된 결과가 없어요',
  notSharedText: '회원이 상담 화면에서 공유를 켤 수 있어요. 선택은 회원의 몫이에요.',
  noResultsText: '공유가 켜져 있어요. 검진을 하면 여기에 나타나요.',
  crisis: '{{date}}에 죽음이나 자해에 대한 생각이 있다고 답했어요.',
  selfHarm: '자해 문항: {{answer}}',
  aboveZero: '1점 이상'
};
