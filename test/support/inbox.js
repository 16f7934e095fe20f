export const inboxOf = async member => (await member.get('/messages')).items;

export const currentKinds = async member =>
  (await inboxOf(member))
    .filter(({ current }) => current)
    .map(({ kind }) => kind);
