export default {
  en: {
    noApp: 'No app on this device can do that',
    phone: 'Call the secretariat',
    email: 'Write to the secretariat',
    answerMail: 'An answer to this mail goes to the secretariat.',
    mailHeld: 'E-mail has been held since %{time}',
    mailHeldWhy:
      'The mail service is not taking the club’s mail. No member’s address is at fault.',
    mailHeldNext:
      'It goes by itself once the service takes it, so do not send it again. If this lasts, phone those who must know, and tell whoever runs your Tsudoi server.',
  },
  ja: {
    noApp: 'この端末には対応するアプリがありません',
    phone: '事務局に電話する',
    email: '事務局にメールする',
    answerMail: 'このメールへのご返信は事務局に届きます。',
    mailHeld: '%{time}からメールの送信が止まっています',
    mailHeldWhy:
      '送信用のメールサービスが、クラブのメールを受け付けていません。会員のアドレスの問題ではありません。',
    mailHeldNext:
      '復旧しだい自動で送信されますので、送り直しは不要です。長引く場合は、急ぎの用件を電話で伝え、Tsudoiのサーバー管理者にご連絡ください。',
  },
};
