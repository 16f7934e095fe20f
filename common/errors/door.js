export default {
  meetingClosed: {
    status: 409,
    en: 'This meeting has been closed',
    ja: 'この会合の出欠はすでに確定しています',
  },
  checkInExpired: {
    status: 409,
    en: 'This code has expired. Scan the door’s screen again',
    ja: 'QRコードの有効期限が切れました。受付の画面をもう一度読み取ってください',
  },
  visitorListed: {
    status: 409,
    en: '%{name} is already among the visitors',
    ja: '%{name}さんはすでにビジターに登録されています',
  },
};
