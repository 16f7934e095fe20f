export default {
  committeeExists: {
    status: 409,
    en: 'The club already has a committee called %{name}',
    ja: '「%{name}」はすでに登録されています',
  },
  committeeRetired: {
    status: 409,
    en: 'This committee is retired. Bring it back first',
    ja: 'この委員会は廃止されています。先に復活させてください',
  },
  yearMoved: {
    status: 409,
    en: 'The fiscal year was changed meanwhile, so nothing was saved. Open this screen again',
    ja: '年度の開始月が変更されたため、保存していません。この画面を開き直してください',
  },
  nothingToHandOver: {
    status: 409,
    en: 'Only an active member of the secretariat can hand over',
    ja: '引き継ぎができるのは、在籍中の事務局の方だけです',
  },
};
