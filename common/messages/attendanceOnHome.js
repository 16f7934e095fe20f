import door from './door.js';

export default {
  en: {
    door: door.en,
    yoursThisYear: 'Your attendance this year',
    result: {
      present: 'Present',
      absent: 'Absent',
      excused: 'Excused',
      madeUp: 'Made up',
    },
  },
  ja: {
    door: door.ja,
    yoursThisYear: '今年度の出席率',
    result: {
      present: '出席',
      absent: '欠席',
      excused: '公欠',
      madeUp: 'メークアップ',
    },
  },
};
