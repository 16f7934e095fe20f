export default {
  en: {
    title: 'Something went wrong',
    hint: 'This screen could not be shown. What you had already sent is safe.',
    backHome: 'Back to Home',
  },
  ja: {
    title: '問題が起きました',
    hint: 'この画面を表示できませんでした。送信済みの内容に影響はありません。',
    backHome: 'ホームに戻る',
  },
};
