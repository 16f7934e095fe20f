export default {
  takesNoMail: {
    status: 409,
    en: '%{name} has no e-mail address, or has turned e-mail off',
    ja: '%{name}さんはメールアドレスが未登録か、メールを受け取らない設定です',
  },
  notInvitedYet: {
    status: 409,
    en: 'The invitation has not gone out yet',
    ja: 'まだ案内を送っていません',
  },
};
