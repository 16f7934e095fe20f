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
  alreadyPlanned: {
    status: 409,
    en: 'The calendar already has such an event on the same day',
    ja: '同じ日に同様の予定がすでにあります',
  },
  invitedMeanwhile: {
    status: 409,
    en: 'The invitation has gone meanwhile, so its time cannot change. Save again to keep your other changes',
    ja: '案内はすでに送られたため、送る日時は変更できません。ほかの変更は、もう一度保存すると反映されます',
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
