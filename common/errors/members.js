export default {
  lastSecretariat: {
    status: 409,
    en: 'The club needs at least one active secretariat member',
    ja: '事務局の会員が少なくとも1名必要です',
  },
};
