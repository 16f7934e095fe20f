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
};
