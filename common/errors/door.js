export default {
  meetingClosed: {
    status: 409,
    en: 'This meeting has been closed',
    ja: 'この会合の出欠はすでに確定しています',
  },
  visitorListed: {
    status: 409,
    en: '%{name} is already among the visitors',
    ja: '%{name}さんはすでにビジターに登録されています',
  },
};
