export default {
  en: {
    title: 'Attendance',
    held: 'Held',
    you: {
      present: 'You were present',
      absent: 'You were absent',
      excused: 'You were excused',
    },
    madeUp: 'Made up at %{place}, %{day}',
    visitors: 'Visitors (%{visitors})',
  },
  ja: {
    title: '出席状況',
    held: '開催済み',
    you: {
      present: 'あなたの記録は「出席」です',
      absent: 'あなたの記録は「欠席」です',
      excused: 'あなたの記録は「公欠」です',
    },
    madeUp: 'メークアップ済み：%{day} %{place}',
    visitors: 'ビジター %{visitors}名',
  },
};
