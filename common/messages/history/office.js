export default {
  en: {
    did: {
      change: {
        set: '%{actor} made %{member} %{role} for %{year}.',
        cleared:
          '%{actor} removed %{member} from the office of %{role} for %{year}.',
        changed:
          '%{actor} changed the office of %{member} from %{roleBefore} to %{role} for %{year}.',
      },
    },
  },
  ja: {
    did: {
      change: {
        set: '%{actor}が%{member}を%{year}の%{role}に登録しました。',
        cleared: '%{actor}が%{member}を%{year}の%{role}から外しました。',
        changed:
          '%{actor}が%{member}の%{year}の役職を%{roleBefore}から%{role}に変更しました。',
      },
    },
  },
};
