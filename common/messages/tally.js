export default {
  en: {
    title: 'Replies',
    attending: 'Attending',
    absent: 'Absent',
    noReply: 'No reply',
    nobody: 'Nobody',
    headCount: 'Head count: %{headCount} (guests: %{guests})',
    guests: { one: '+1 guest', other: '+%{count} guests' },
    quote: '“%{comment}”',
    via: {
      app: 'In the app',
      notification: 'From notification',
      secretariat: 'Entered by the secretariat',
    },
  },
  ja: {
    title: '出欠の集計',
    attending: '出席',
    absent: '欠席',
    noReply: '未回答',
    nobody: '該当者はいません',
    headCount: '参加人数 %{headCount}名（うちゲスト%{guests}名）',
    guests: { one: 'ゲスト1名', other: 'ゲスト%{count}名' },
    quote: '「%{comment}」',
    via: {
      app: 'アプリで回答',
      notification: '通知から回答',
      secretariat: '事務局が入力',
    },
  },
};
