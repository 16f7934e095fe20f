import { foldTyped } from './folding.js';

// An office is whatever the club calls it. The usual ones come in their usual order.
const USUAL = [
  /^(president|会長)$/,
  /^(president-?elect|会長エレクト|次期会長)$/,
  /vice-?president|副会長/,
  /nominee|ノミニー/,
  /pastpresident|前会長/,
  /^(secretary|幹事)$/,
  /secretary|幹事/,
  /treasurer|会計/,
  /arms|s\.?a\.?a|会場監督/,
  /director|理事/,
];

function rankOf(title) {
  const rank = USUAL.findIndex(usual => usual.test(foldTyped(title)));
  return rank < 0 ? USUAL.length : rank;
}

export const compareOffices = (title, other) =>
  rankOf(title) - rankOf(other) || title.localeCompare(other);
