import committees from '../committees.js';

export default {
  en: {
    did: {
      change: {
        set: '%{actor} put %{member} on the committee %{name} as %{role} for %{year}.',
        cleared:
          '%{actor} took %{member}, who was %{role}, off the committee %{name} for %{year}.',
        changed:
          '%{actor} changed %{member} from %{roleBefore} to %{role} of the committee %{name} for %{year}.',
      },
    },
    fields: { role: { values: committees.en.role } },
  },
  ja: {
    did: {
      change: {
        set: '%{actor}が%{member}を%{year}の%{name}に%{role}として加えました。',
        cleared:
          '%{actor}が%{role}だった%{member}を%{year}の%{name}から外しました。',
        changed:
          '%{actor}が%{year}の%{name}で、%{member}を%{roleBefore}から%{role}に変更しました。',
      },
    },
    fields: { role: { values: committees.ja.role } },
  },
};
