import attendance from '../attendance.js';

export default {
  en: {
    did: {
      close:
        '%{actor} closed %{event} with %{present} present, %{absent} absent and %{excused} excused.',
      correct: '%{actor} corrected the attendance of %{member} at %{event}.',
      add: '%{actor} added %{member} to the attendance sheet of %{event}.',
    },
    fields: {
      result: { label: 'Attendance', values: attendance.en.result },
      exempt: 'Exemption',
    },
  },
  ja: {
    did: {
      close:
        '%{actor}が%{event}の出欠を確定しました（出席%{present}名、欠席%{absent}名、公欠%{excused}名）。',
      correct: '%{actor}が%{event}の%{member}の出欠を訂正しました。',
      add: '%{actor}が%{event}の出席簿に%{member}を追加しました。',
    },
    fields: {
      result: { label: '出欠', values: attendance.ja.result },
      exempt: '出席免除',
    },
  },
};
