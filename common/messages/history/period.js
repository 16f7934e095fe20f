import attendance from '../attendance.js';
import members from '../members.js';

export default {
  en: {
    did: {
      add: '%{actor} added a period with the club for %{member}.',
      correct: '%{actor} corrected a period with the club for %{member}.',
      remove: '%{actor} removed a period with the club for %{member}.',
      unlist: '%{actor} took %{member} off the attendance sheet of %{event}.',
      recount: '%{actor} corrected how %{member} counts at %{event}.',
    },
    fields: {
      kind: { label: 'Kind of membership', values: members.en.kind },
      firstOn: 'First day',
      lastOn: 'Last day',
      result: { label: 'Attendance', values: attendance.en.result },
    },
  },
  ja: {
    did: {
      add: '%{actor}が%{member}の在籍期間を追加しました。',
      correct: '%{actor}が%{member}の在籍期間を訂正しました。',
      remove: '%{actor}が%{member}の在籍期間を削除しました。',
      unlist: '%{actor}が%{event}の出席簿から%{member}を外しました。',
      recount: '%{actor}が%{event}での%{member}の区分を訂正しました。',
    },
    fields: {
      kind: { label: '区分', values: members.ja.kind },
      firstOn: '開始日',
      lastOn: '終了日',
      result: { label: '出欠', values: attendance.ja.result },
    },
  },
};
