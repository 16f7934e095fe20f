// Only the server that does a work knows of it.
const underWay = new Map();

const keyOf = (member, id) => `${member.id} ${id}`;

/**
 * Gives `progress(stage, fraction?)`, by which long work says how far it is. If its caller
 * gave it an `id`, they can ask until it has `ended`.
 */
export function followProgress({ member }, id, ended) {
  const state = {};
  if (member && id) {
    const key = keyOf(member, id);
    underWay.set(key, state);
    // A second try may have taken its place.
    ended.then(() => underWay.get(key) === state && underWay.delete(key));
  }
  return (stage, fraction = null) => {
    Object.assign(state, { stage, fraction });
  };
}

export const readProgress = (member, id) =>
  underWay.get(keyOf(member, id)) ?? { stage: null, fraction: null };
