export default {
  en: {
    title: 'Club settings',
    about: 'The club',
    name: 'Club name',
    code: 'Club code',
    codeHint: 'Members enter this when they first open the app.',
    timezone: 'Time zone',
    language: 'Club language',
    languageHint:
      'For members who have never signed in, or whose device is in neither language.',
    languages: { en: 'English', ja: 'Japanese' },
    yearStarts: 'The fiscal year starts in',
    office: 'The secretariat’s office',
    officeHint:
      'Shown wherever members are asked to contact the secretariat. That includes the sign-in page, which anyone with the club code can open.',
    officeEmail: 'Office e-mail',
    officeEmailHint:
      'Answers to the club’s e-mails go here. If it is blank, they go to a member of the secretariat.',
    officePhone: 'Office phone',
    officeFax: 'Office fax',
    officeFaxHint: 'Only on paper: reply slips and make-up certificates.',
    rules: 'Attendance rules',
    window: 'A make-up covers a meeting',
    withinDays: 'Within a number of days',
    withinYear: 'In the same fiscal year',
    days: 'Days before or after',
    exemptCount: 'Count exempt members when present',
    exemptCountHint:
      'Rotary’s rule: each adds one to both sides of the club rate. Otherwise they are left out of it.',
    ratesMove: 'Past rates will change',
    ratesMoveMessage:
      'Every past meeting is counted again by the new rule, so rates may differ from those you have printed. Changing the rule back restores them.',
    changeRule: 'Change the rule',
  },
  ja: {
    title: 'クラブの設定',
    about: 'クラブ',
    name: 'クラブ名',
    code: 'クラブコード',
    codeHint: '会員がアプリを初めて開くときに入力します。',
    timezone: 'タイムゾーン',
    language: 'クラブの言語',
    languageHint:
      'ログインしたことのない会員と、端末の言語が日本語・英語以外の会員に使われます。',
    languages: { en: '英語', ja: '日本語' },
    yearStarts: '年度の開始月',
    office: '事務局の連絡先',
    officeHint:
      '事務局への連絡をご案内する箇所に表示されます。クラブコードを知っていれば誰でも開けるログイン画面にも表示されます。',
    officeEmail: '事務局のメールアドレス',
    officeEmailHint:
      'クラブからのメールへの返信はここに届きます。空欄の場合は、事務局の担当者に届きます。',
    officePhone: '事務局の電話番号',
    officeFax: '事務局のFAX番号',
    officeFaxHint: '案内状の返信票と、メークアップ証明書にのみ印刷されます。',
    rules: '出席規定',
    window: 'メークアップの有効期間',
    withinDays: '例会の前後の日数で指定',
    withinYear: '同じ年度内',
    days: '前後の日数',
    exemptCount: '出席免除の会員も、出席した回は数える',
    exemptCountHint:
      'ロータリーの方式です。クラブの出席率の分母と分子に1ずつ加えます。選ばない場合は計算に含めません。',
    ratesMove: '過去の出席率も変わります',
    ratesMoveMessage:
      'これまでの例会をすべて新しい規定で計算し直すため、週報などに掲載済みの数字と異なる場合があります。規定を戻せば元の数字に戻ります。',
    changeRule: '規定を変更',
  },
};
