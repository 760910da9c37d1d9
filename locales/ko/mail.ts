export const mail = {
  code: {
    subject: 'Ondol 인증 번호',
    text: '인증 번호는 {{code}}입니다. 10분 동안 한 번만 쓸 수 있어요.\n\n요청한 적이 없다면 이 메일은 무시하셔도 돼요.'
  },
  reply: {
    subject: 'Ondol에 새 소식이 있어요',
    text: '앱에서 새 소식을 확인해 주세요.'
  },
  deleted: {
    subject: 'Ondol 계정이 삭제되었어요',
    text: '요청하신 대로 계정과 저장된 정보를 모두 삭제했어요.'
  }
};
