export default {
  datePassed: {
    status: 409,
    en: 'This date has already passed. Choose another',
    ja: 'この候補日はすでに過ぎています。別の候補日を選んでください',
  },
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
