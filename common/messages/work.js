export default {
  en: {
    stages: {
      sending: 'Uploading %{name}',
      waiting: 'The server is busy. Waiting for a turn',
      working: 'Preparing %{name}',
      reading: 'Reading %{name}',
      checking: 'Checking %{name}',
      saving: 'Importing %{name}',
      receiving: 'Downloading %{name}',
    },
    print: 'the pages',
    stop: 'Stop',
    stopped: 'Stopped',
    importStopped:
      'Stopped. An import is saved whole or not at all, and is safe to repeat',
  },
  ja: {
    stages: {
      sending: '%{name}をアップロード中',
      waiting: '混み合っています。順番を待っています',
      working: '%{name}を準備中',
      reading: '%{name}を読み取り中',
      checking: '%{name}の内容を確認中',
      saving: '%{name}を取り込み中',
      receiving: '%{name}をダウンロード中',
    },
    print: '印刷用のページ',
    stop: '中止',
    stopped: '中止しました',
    importStopped:
      '中止しました。一部だけが保存されることはなく、もう一度取り込んでも重複しません',
  },
};
