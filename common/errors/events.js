export default {
  deadlinePassed: {
    status: 409,
    en: 'Deadline passed',
    ja: '回答期限を過ぎています',
  },
  eventCancelled: {
    status: 409,
    en: 'This event was cancelled',
    ja: 'この予定は中止になりました',
  },
  previewOutdated: {
    status: 409,
    en: 'Something changed meanwhile, so nothing was saved. Check the list again',
    ja: '確認中に内容が変わったため、保存していません。もう一度ご確認ください',
  },
  eventHeld: {
    status: 409,
    en: 'This meeting has been held, so it cannot be cancelled',
    ja: '開催済みのため中止できません',
  },
};
