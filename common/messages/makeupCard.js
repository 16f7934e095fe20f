export default {
  en: {
    enter: 'Enter a make-up',
    absentLately: 'These were absent lately. Search to find anyone else.',
    recentClubs: 'Recently visited',
    recentDays: 'Days to choose from',
    more: 'Meeting type and note',
    approve: 'Save as approved',
    covers: 'This covers the absence on %{day}.',
    misses: 'This date does not cover the absence on %{day}.',
    entered: 'Saved. Ready for the next card',
  },
  ja: {
    enter: 'メークアップ入力',
    absentLately: '最近欠席した会員です。ほかの方は検索してください。',
    recentClubs: '最近の訪問先',
    recentDays: '訪問日の候補',
    more: '会合の種類・備考',
    approve: '承認済みで保存',
    covers: '%{day}の欠席に充当されます。',
    misses: 'この訪問日では、%{day}の欠席には充当されません。',
    entered: '保存しました。続けて入力できます',
  },
};
