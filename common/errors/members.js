export default {
  alreadyListed: {
    status: 409,
    en: 'Someone of this name, or one like it, is already on the roster',
    ja: '同じか、よく似たお名前の方がすでに名簿に登録されています',
  },
  alreadyOnLeave: {
    status: 409,
    en: 'Leave is already entered for some or all of these days',
    ja: 'この期間と重なる休会がすでに登録されています',
  },
  isStaff: {
    status: 409,
    en: '%{name} is office staff, and so has no make-ups or leave',
    ja: '%{name}さんは事務局職員のため、メークアップや休会は登録できません',
  },
  lastSecretariat: {
    status: 409,
    en: 'The club needs at least one active secretariat member',
    ja: '事務局の会員が少なくとも1名必要です',
  },
  committeeInUse: {
    status: 409,
    en: 'This committee has events, polls, notices or documents, so it cannot be deleted. Retire it instead',
    ja: 'この委員会には予定・日程調整・お知らせ・資料のいずれかがあるため、削除できません。「廃止」をお使いください',
  },
};
