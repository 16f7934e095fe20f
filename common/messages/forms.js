export default {
  en: {
    unconfirmed:
      'No answer came, so this may or may not be saved. Try again: it will not be done twice',
    clashTitle: 'Someone else changed this too',
    clashMessage: 'Your changes are not saved yet. Choose which should stand.',
    theirs: 'Theirs: %{value}',
    mine: 'Yours: %{value}',
    saveChoice: 'Save my choice',
    firstTryTitle: 'Your first try did go through',
    firstTryMessage: 'What you changed after it is not saved:',
    quietCorrection:
      'It has been sent without these changes. A correction notifies nobody again.',
    saveCorrection: 'Save as a correction',
    noCorrection:
      'It cannot be changed from here. Look at what was saved, and edit or remove it there.',
    seeSaved: 'See what was saved',
    leaving: {
      unsaved: {
        title: 'Leave without saving?',
        message: 'What you entered will be lost.',
        action: 'Leave',
      },
      saving: {
        title: 'Leave while this is being saved?',
        message:
          'Saving will go on. If it fails, open this screen again to find what you entered.',
        action: 'Leave',
      },
      importing: {
        title: 'Leave while this is being saved?',
        message: 'The import will go on, but you will not see its result.',
        action: 'Leave',
      },
      unconfirmed: {
        title: 'This may already be saved',
        message:
          'To find out, go back and save again. If you leave, look for it before you enter it anew.',
        action: 'Leave',
      },
    },
    stillSaving: 'Still saving',
    waitForSave: 'This will close as soon as it is saved.',
    draftBack: 'What you entered earlier is back. It is not saved yet',
    otherDetail: 'Another detail',
    blank: '(none)',
    optional: ' (optional)',
    on: 'Yes',
    off: 'No',
    separator: ', ',
    item: '%{name} (%{value})',
    removed: 'removed',
  },
  ja: {
    unconfirmed:
      '応答がなく、保存できたか確認できません。もう一度お試しください。二重に登録されることはありません',
    clashTitle: '同じ項目をほかの方が変更しています',
    clashMessage:
      'あなたの変更はまだ保存されていません。どちらを残すか選んでください。',
    theirs: 'ほかの方の変更：%{value}',
    mine: 'あなたの変更：%{value}',
    saveChoice: '選んだ内容で保存',
    firstTryTitle: '先ほどの送信は完了していました',
    firstTryMessage: 'その後に変更した次の内容は、まだ保存されていません。',
    quietCorrection:
      '変更する前の内容で、すでに送信されています。訂正を保存しても、あらためて通知はされません。',
    saveCorrection: '訂正として保存',
    noCorrection:
      'この画面からは変更できません。保存された内容を確認し、必要に応じて編集または削除してください。',
    seeSaved: '保存された内容を見る',
    leaving: {
      unsaved: {
        title: '保存せずに閉じますか？',
        message: '入力した内容は失われます。',
        action: '保存せずに閉じる',
      },
      saving: {
        title: '保存の途中ですが、閉じますか？',
        message:
          '閉じても保存は続きます。保存できなかったときは、この画面をもう一度開くと入力内容が残っています。',
        action: '画面を閉じる',
      },
      importing: {
        title: '保存の途中ですが、閉じますか？',
        message: '閉じても取り込みは続きますが、結果は表示されません。',
        action: '画面を閉じる',
      },
      unconfirmed: {
        title: 'すでに保存されている可能性があります',
        message:
          '戻ってもう一度保存すると確認できます。閉じる場合は、入力し直す前に保存済みでないかお確かめください。',
        action: '画面を閉じる',
      },
    },
    stillSaving: '保存しています',
    waitForSave: '保存が終わると自動で閉じます。',
    draftBack: '前回の入力内容を復元しました。まだ保存されていません',
    otherDetail: 'その他の項目',
    blank: '（なし）',
    optional: '（任意）',
    on: 'はい',
    off: 'いいえ',
    separator: '、',
    item: '%{name}（%{value}）',
    removed: '外す',
  },
};
