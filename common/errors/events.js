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
  eventHeld: {
    status: 409,
    en: 'This meeting has been held, so it cannot be cancelled',
    ja: '開催済みのため中止できません',
  },
};
