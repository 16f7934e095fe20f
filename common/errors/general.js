export default {
  invalid: {
    status: 400,
    en: 'Check what you entered',
    ja: '入力内容をご確認ください',
  },
  unreadable: {
    status: 400,
    en: 'The request could not be read',
    ja: '送信された内容を読み取れませんでした',
  },
  noFile: { status: 400, en: 'Choose a file', ja: 'ファイルを選んでください' },
  emptyFile: { status: 400, en: 'The file is empty', ja: 'ファイルが空です' },
  brokenUpload: {
    status: 400,
    en: 'The upload did not arrive whole. Try again',
    ja: 'アップロードが途中で止まりました。もう一度お試しください',
  },
  signedOut: {
    status: 401,
    en: 'Please sign in again',
    ja: 'もう一度ログインしてください',
  },
  secretariatOnly: {
    status: 403,
    en: 'Only the secretariat can do this',
    ja: 'この操作は事務局のみ行えます',
  },
  notForStaff: {
    status: 403,
    en: 'This is for those who attend meetings, not for office staff',
    ja: 'この操作は会員向けです。事務局職員は行えません',
  },
  demo: {
    status: 403,
    en: 'Not available in demo',
    ja: 'デモではご利用いただけません',
  },
  notFound: { status: 404, en: 'Not found', ja: '見つかりません' },
  editedMeanwhile: {
    status: 409,
    en: 'Someone else has changed this meanwhile, so nothing was saved',
    ja: 'ほかの方が先に変更したため、保存していません',
  },
  givenUp: {
    status: 409,
    en: 'This arrived after it was given up, so nothing was saved',
    ja: '送信の取り消し後に届いたため、保存していません',
  },
  requestTooLarge: {
    status: 413,
    en: 'A request can be at most 1 MB',
    ja: '一度に送信できるのは1 MBまでです',
  },
  fileTooLarge: {
    status: 413,
    en: 'A file can be at most %{megabytes} MB',
    ja: 'ファイルは%{megabytes} MBまでです',
  },
  tooMuchAtOnce: {
    status: 413,
    en: 'This is too much to handle at once. Choose a shorter period, or fewer meetings',
    ja: '量が多すぎるため、一度には処理できません。期間を短くするか、対象を減らしてください',
  },
  tooManyRequests: {
    status: 429,
    en: 'Too many tries. Wait a few minutes, then try again',
    ja: '操作が続いたため制限しています。しばらくしてからお試しください',
  },
  serverFault: {
    status: 500,
    en: 'Could not save, try again',
    ja: '保存できませんでした。もう一度お試しください',
  },
  unavailable: {
    status: 503,
    en: 'Could not save, try again',
    ja: '保存できませんでした。もう一度お試しください',
  },
};
