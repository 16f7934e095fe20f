export default {
  pollClosed: {
    status: 409,
    en: 'This poll is closed',
    ja: 'この日程調整は締め切られました',
  },
  pollFixed: {
    status: 409,
    en: 'This poll’s date is already fixed',
    ja: 'この日程はすでに決定しています',
  },
};
