export default {
  lastSecretariat: {
    status: 409,
    en: 'The club needs at least one active secretariat member',
    ja: '事務局の会員が少なくとも1名必要です',
  },
  committeeInUse: {
    status: 409,
    en: 'This committee has events or polls, so it cannot be deleted',
    ja: 'この委員会には予定または日程調整があるため、削除できません',
  },
};
