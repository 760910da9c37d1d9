export const plan = {
  title: '나의 안전 계획',
  hint: '이런 순간을 위해 정해 둔 순서',
  howToUse: '위에서부터 해 보세요. 충분하지 않으면 다음으로 넘어가요.',
  invite: {
    title: '마음이 괜찮은 날 써 두세요',
    text: '힘든 순간을 위한 여섯 단계예요. 오프라인에서도 열리고, 앱에서는 나만 볼 수 있어요.'
  },
  start: '계획 쓰기',
  finish: '저장하고 닫기',
  blank: '아직 비어 있어요.',
  words: '나의 말로',
  notes: '메모',
  addContact: '사람 추가',
  removeContact: '{{number}}번 빼기',
  contactName: '이름 {{number}}',
  contactPhone: '전화번호 {{number}}',
  steps: {
    signs: {
      title: '나의 위험 신호',
      guide: '힘들어지기 시작할 때 무엇이 달라지나요?',
      example: '연락에 답을 안 하게 돼요.'
    },
    alone: {
      title: '혼자 할 수 있는 일',
      guide: '힘든 시간을 넘기는 데 무엇이 도움이 됐나요?',
      example: '따뜻한 물로 씻고 익숙한 음악 듣기.'
    },
    distractions: {
      title: '생각을 돌려 주는 사람과 장소',
      guide: '설명하지 않고도 갈 수 있는 곳, 만날 수 있는 사람이 있나요?',
      example: '도서관. 동생과 동생네 강아지.'
    },
    people: {
      title: '도움을 청할 수 있는 사람',
      guide: '괜찮지 않다고 말할 수 있는 사람은 누구인가요? 계획에서 바로 전화할 수 있어요.',
      example: '이렇게 말하기: 같이 있어 줄래?'
    },
    professionals: {
      title: '연락할 수 있는 전문가',
      guide: '위기 상담, 긴급 전화, 센터 번호는 이미 들어 있어요. 더 있다면 추가하세요.',
      example: '다니는 병원은 토요일 오전에도 열어요.'
    },
    surroundings: {
      title: '주변을 안전하게 하기',
      guide: '무엇을 멀리 둘 수 있을까요? 누가 도와줄 수 있나요?',
      example: '가족이 있는 거실에 머물기.'
    }
  }
};

export const summary = {
  intro: '이 휴대폰에서 만들어 직접 건네는 자료예요. 일기 내용은 절대 들어가지 않아요.',
  include: '담을 내용',
  parts: {
    mood: '기분 변화',
    checkups: '검진 점수',
    medicines: '약과 복용 기록',
    plan: '안전 계획'
  },
  preview: '미리 보기',
  print: '인쇄',
  share: 'PDF 공유',
  nothing: '기록이 없어요.',
  earlier_other: '그 밖에 이전 결과 {{count}}건',
  asNeeded_other: '필요할 때 {{count}}회 복용',
  noLongerTaken: '지금은 복용하지 않음',
  selfReported: '본인이 직접 입력한 기록이에요.'
};
