import events from '../events.js';

export default {
  en: {
    did: {
      enter: '%{actor} entered a reply for %{member} to %{event}.',
      change: '%{actor} changed the reply of %{member} to %{event}.',
      clear:
        '%{actor} changed the questions of %{event}, which cleared %{answers} from the reply of %{member}.',
      comment:
        '%{actor} edited the comment on the reply of %{member} to %{event}.',
    },
    fields: {
      answer: { label: 'Answer', values: events.en.answer },
      guests: 'Number of guests',
      answers: 'Details',
    },
  },
  ja: {
    did: {
      enter: '%{actor}が%{event}への%{member}の回答を代理で入力しました。',
      change: '%{actor}が%{event}への%{member}の回答を変更しました。',
      clear:
        '%{actor}が%{event}の質問を変更したため、%{member}の回答%{answers}が取り消されました。',
      comment:
        '%{actor}が%{event}への%{member}の回答のコメントを編集しました。',
    },
    fields: {
      answer: { label: '回答', values: events.ja.answer },
      guests: '同伴ゲストの人数',
      answers: '質問への回答',
    },
  },
};
