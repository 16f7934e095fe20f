export default {
  en: {
    did: {
      send: '%{actor} sent the welcome mail to %{member}.',
      sendToMany: {
        one: '%{actor} sent the welcome mail to 1 person.',
        other: '%{actor} sent the welcome mail to %{count} people.',
      },
    },
    fields: {},
  },
  ja: {
    did: {
      send: '%{actor}が%{member}に利用案内を送りました。',
      sendToMany: {
        one: '%{actor}が1名に利用案内を送りました。',
        other: '%{actor}が%{count}名に利用案内を送りました。',
      },
    },
    fields: {},
  },
};
