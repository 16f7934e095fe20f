export default {
  meetingNotStarted: {
    status: 409,
    en: 'A meeting can be closed only once it has started',
    ja: '出欠を確定できるのは開始時刻以降です',
  },
  notOnSheet: {
    status: 409,
    en: '%{name} is not on this meeting’s sheet',
    ja: '%{name}さんはこの出席簿の対象ではありません',
  },
  makeupApproved: {
    status: 409,
    en: 'This make-up has already been approved',
    ja: 'このメークアップはすでに承認されています',
  },
  makeupRejected: {
    status: 409,
    en: 'This make-up has already been rejected',
    ja: 'このメークアップはすでに不承認になっています',
  },
  makeupPending: {
    status: 409,
    en: 'This make-up is already waiting for a decision',
    ja: 'このメークアップはすでに承認待ちです',
  },
  makeupFromSheet: {
    status: 409,
    en: 'This make-up comes from attending the club’s own event. Only a correction of that attendance sheet changes it',
    ja: 'このメークアップは当クラブの行事への出席によるものです。変更するには、その出席簿の訂正が必要です',
  },
  visitPending: {
    status: 409,
    en: 'The visit to %{club} on that date is already entered, and is waiting for a decision. One visit counts once',
    ja: '同じ日の「%{club}」への訪問は、すでに申請済み（承認待ち）です。同じ訪問は1回分だけ認められます',
  },
  visitApproved: {
    status: 409,
    en: 'The visit to %{club} on that date has already been approved. One visit counts once',
    ja: '同じ日の「%{club}」への訪問は、すでに承認済みです。同じ訪問は1回分だけ認められます',
  },
  doubleSettled: {
    status: 409,
    en: 'This make-up is not a double, or has been settled already',
    ja: 'このメークアップは重複していないか、すでに整理済みです',
  },
};
