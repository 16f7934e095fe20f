export default {
  en: {
    label: 'Attendance',
    as: {
      meeting: 'Counts as a meeting',
      makeup: 'Counts as a make-up',
      nothing: 'Does not count',
    },
    hint: {
      meeting: 'It is part of each member’s attendance rate.',
      makeup:
        'When you close it, each person present gets an approved make-up. Missing it lowers no rate.',
      nothing: 'It changes nobody’s attendance rate.',
    },
    notBoth: 'An event cannot count both as a meeting and as a make-up',
    ownEvent: 'Our own club’s event',
    correctSheet: 'Open its attendance sheet',
    takenBack:
      'Until you close it again, the make-ups that it gave are taken back.',
  },
  ja: {
    label: '出席の扱い',
    as: {
      meeting: '出席率の対象',
      makeup: 'メークアップの対象',
      nothing: '対象外',
    },
    hint: {
      meeting: '各会員の出席率の計算に含めます。',
      makeup:
        '出欠を確定すると、出席者全員にメークアップ（承認済み）が付きます。欠席しても出席率は下がりません。',
      nothing: '出席率には影響しません。',
    },
    notBoth: '出席率の対象とメークアップの対象は、どちらか一方だけ選べます',
    ownEvent: '当クラブの行事',
    correctSheet: '出席簿を開く',
    takenBack:
      '改めて確定するまで、この出席によるメークアップは取り消されます。',
  },
};
