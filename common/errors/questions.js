export default {
  choiceFull: {
    status: 409,
    en: '“%{choice}” is full, so this reply is not saved yet. Please choose again',
    ja: '「%{choice}」は定員に達したため、回答はまだ保存されていません。選び直してください',
  },
  questionsChanged: {
    status: 409,
    en: 'The questions were changed meanwhile, so this reply is not saved yet. Please check them and send it again',
    ja: '質問が変更されたため、回答はまだ保存されていません。内容をご確認のうえ、もう一度お送りください',
  },
  answersAffected: {
    status: 409,
    en: 'This change affects answers that members have given',
    ja: 'この変更は、すでに届いている回答に影響します',
  },
};
