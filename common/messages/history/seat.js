import committees from '../committees.js';

export default {
  en: {
    did: {
      change: '%{actor} changed the seat of %{member} on %{name} for %{year}.',
    },
    fields: { role: { label: 'Seat', values: committees.en.role } },
  },
  ja: {
    did: {
      change: '%{actor}が%{year}の%{name}での%{member}の役割を変更しました。',
    },
    fields: { role: { label: '役割', values: committees.ja.role } },
  },
};
