export default {
  en: {
    title: '%{club}: %{headline}',
    headline: {
      invitation: '%{title}',
      reminder: 'Reminder – %{title}',
      change: 'Changed – %{title}',
      questions: 'Questions changed – %{title}',
      cancellation: 'Cancelled – %{title}',
      restoration: 'Back on – %{title}',
      withdrawal: 'Invitation withdrawn – %{title}',
      pollWithdrawal: 'No answer needed – %{title}',
      corrected: 'Corrected – %{title}',
      poll: 'Date poll – %{title}',
      approved: 'Make-up approved',
      rejected: 'Make-up rejected',
    },
    lead: {
      invitation:
        'You are invited. Please let us know whether you will attend.',
      answered:
        'You are invited, and we have your answer. You can change it until the deadline.',
      reminder:
        'We have not had your reply yet. Please let us know whether you will attend.',
      change:
        'The time, place or reply deadline has changed. These are the new details.',
      assumed: {
        invitation: 'You are invited.',
        reminder: 'If you cannot come, please let us know by the deadline.',
      },
      questions:
        'The questions have changed, so an answer of yours has been cleared. You are still attending.',
      cancellation: 'This event has been cancelled.',
      restoration:
        'This event was cancelled, but will now take place after all.',
      withdrawal:
        'The list of those invited has changed, and you are no longer expected at this event.',
      pollWithdrawal:
        'The list of those asked has changed, and you no longer need to answer this date poll.',
      files: {
        one: 'This notice has an attachment. Open it in Tsudoi.',
        other: 'This notice has %{count} attachments. Open them in Tsudoi.',
      },
      moreFiles: {
        one: '1 more attachment is not linked from this mail.',
        other: '%{count} more attachments are not linked from this mail.',
      },
      poll: 'Please tell us which dates suit you.',
      approved: 'Your make-up at %{title} on %{date} was approved.',
      rejected: 'Your make-up at %{title} on %{date} was rejected.',
    },
    laterToo: {
      change: {
        one: '1 later meeting has changed too.',
        other: '%{count} later meetings have changed too.',
      },
      cancellation: {
        one: '1 later meeting is cancelled too.',
        other: '%{count} later meetings are cancelled too.',
      },
      restoration: {
        one: '1 later meeting is back on too.',
        other: '%{count} later meetings are back on too.',
      },
    },
    facts: {
      when: 'When',
      place: 'Place',
      deadline: 'Reply by',
      answer: 'Your answer',
      cleared: 'Cleared',
      dates: 'Dates',
      reason: 'Reason',
      sender: 'From',
      audience: 'To',
      email: 'Your e-mail address',
      clubCode: 'Club code',
    },
    was: '(was %{was})',
    noPlace: 'to be decided',
    yourAnswer: 'Your answer: %{answer}',
    cleared: 'Cleared, as the questions have changed: %{answers}',
    answerAgain:
      'Some of the questions have no answer from you. Please answer them.',
    answerLate:
      'Some of the questions have no answer from you. Please give it to the secretariat.',
    greeting: 'Dear %{name},',
    reply: 'Reply: attend or absent',
    changeReply: 'Change your answer',
    markDates: 'Mark the dates',
    openFile: 'Open “%{title}”',
    openApp: 'Open in Tsudoi',
    footer:
      'Sent by %{club} through Tsudoi. You can choose which mail you get on My page.',
    replyFooter:
      'Sent by %{club} through Tsudoi. The reply link answers in your name with no sign-in, so please do not forward this mail.',
    fileFooter:
      'Sent by %{club} through Tsudoi. Its links to files are yours alone, and need no sign-in until %{time}, so please do not forward this mail.',
    page: {
      for: 'For %{name}',
      question: 'Will you attend?',
      choose: 'Choose Attend or Absent, then press Send',
      commentChanged:
        'Not saved yet. The comment was changed meanwhile to “%{comment}”. Press Send to replace it with yours',
      commentRemoved:
        'Not saved yet. The comment was removed meanwhile. Press Send to save yours',
      changed:
        'Not saved yet. This was changed meanwhile to “%{value}”. Press Send to replace it with yours',
      send: 'Send',
      thanks: 'Thank you. You can close this page.',
      late: 'If your plans have changed, please tell the secretariat.',
    },
  },
  ja: {
    title: '【%{club}】%{headline}',
    headline: {
      invitation: '%{title}のご案内',
      reminder: '出欠ご回答のお願い：%{title}',
      change: '変更のお知らせ：%{title}',
      questions: '質問変更のお知らせ：%{title}',
      cancellation: '中止のお知らせ：%{title}',
      restoration: '開催のお知らせ（中止の取り消し）：%{title}',
      withdrawal: 'ご案内の取り消し：%{title}',
      pollWithdrawal: 'ご回答不要のお知らせ：%{title}',
      corrected: '訂正：%{title}',
      poll: '日程調整：%{title}',
      approved: 'メークアップ承認のお知らせ',
      rejected: 'メークアップ不承認のお知らせ',
    },
    lead: {
      invitation: '下記のとおり開催いたします。出欠をお知らせください。',
      answered:
        '下記のとおり開催いたします。ご回答はすでに承っております。期限までは変更もできます。',
      reminder:
        '出欠のご回答をまだいただいておりません。期限までにお知らせください。',
      change: '予定に変更がありました。変更後の内容は下記のとおりです。',
      assumed: {
        invitation: '下記のとおり開催いたします。',
        reminder: 'ご都合がつかない場合は、期限までにお知らせください。',
      },
      questions:
        '質問の変更に伴い、質問へのご回答を下記のとおり取り消しました。ご出席はそのまま承っております。',
      cancellation: '下記の予定は中止となりました。',
      restoration:
        '中止としておりましたが、下記のとおり開催することになりました。',
      withdrawal:
        '対象者の変更に伴い、この予定のご案内を取り消させていただきます。ご出席、ご回答の必要はございません。',
      pollWithdrawal:
        '対象者の変更に伴い、この日程調整へのご回答は不要となりました。',
      files: {
        one: '添付ファイルが1件あります。Tsudoiでご覧ください。',
        other: '添付ファイルが%{count}件あります。Tsudoiでご覧ください。',
      },
      moreFiles: {
        one: 'このメールからは開けない添付ファイルが、ほかに1件あります。',
        other:
          'このメールからは開けない添付ファイルが、ほかに%{count}件あります。',
      },
      poll: '候補日のご都合をお知らせください。',
      approved: '%{date}の%{title}でのメークアップが承認されました。',
      rejected: '%{date}の%{title}でのメークアップは承認されませんでした。',
    },
    laterToo: {
      change: {
        one: '以降の1回分も変更になりました。',
        other: '以降の%{count}回分も変更になりました。',
      },
      cancellation: {
        one: '以降の1回分も中止となりました。',
        other: '以降の%{count}回分も中止となりました。',
      },
      restoration: {
        one: '以降の1回分も開催いたします。',
        other: '以降の%{count}回分も開催いたします。',
      },
    },
    facts: {
      when: '日時',
      place: '会場',
      deadline: '回答期限',
      answer: '現在のご回答',
      cleared: '取り消したご回答',
      dates: '候補日',
      reason: '理由',
      sender: '発信',
      audience: '宛先',
      email: 'ご登録のメールアドレス',
      clubCode: 'クラブコード',
    },
    was: '（変更前：%{was}）',
    noPlace: '未定',
    yourAnswer: '現在のご回答：%{answer}',
    cleared: '質問の変更により取り消したご回答：%{answers}',
    answerAgain: '未記入の質問がありますので、ご回答をお願いいたします。',
    answerLate:
      '未記入の質問がありますので、ご回答を事務局までお知らせください。',
    greeting: '%{name} 様',
    reply: '出欠を回答する',
    changeReply: '回答を変更する',
    markDates: '都合を回答する',
    openFile: '「%{title}」を開く',
    openApp: 'Tsudoiで開く',
    footer:
      'このメールは%{club}がTsudoiからお送りしています。受け取るメールはマイページで設定できます。',
    replyFooter:
      'このメールは%{club}がTsudoiからお送りしています。回答用のリンクはご本人専用（ログイン不要）ですので、転送はお控えください。',
    fileFooter:
      'このメールは%{club}がTsudoiからお送りしています。ファイルのリンクはご本人専用（ログイン不要、%{time}まで有効）ですので、転送はお控えください。',
    page: {
      for: '%{name} 様',
      question: '出欠をお選びください',
      choose: '「出席」か「欠席」を選んでから、「送信する」を押してください',
      commentChanged:
        'まだ保存されていません。コメントが先に「%{comment}」に変更されています。置き換える場合は、もう一度送信してください',
      commentRemoved:
        'まだ保存されていません。コメントが先に削除されています。この内容で保存する場合は、もう一度送信してください',
      changed:
        'まだ保存されていません。先に「%{value}」に変更されています。置き換える場合は、もう一度送信してください',
      send: '送信する',
      thanks: 'ご回答ありがとうございました。この画面は閉じていただけます。',
      late: 'ご予定が変わった場合は、事務局までご連絡ください。',
    },
  },
};
