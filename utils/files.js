import { limits } from '../common/limits.js';

const EXTENSION = /\.([a-z\d]{1,5})$/i;

export const extensionOf = name => EXTENSION.exec(name)?.[1].toUpperCase();

/** A title for a document, from its file's name. */
export const titleFor = ({ name }) =>
  [...(name.replace(EXTENSION, '').trim() || name)]
    .slice(0, limits.name)
    .join('');

export function formatSize(bytes) {
  const kilobytes = Math.ceil(bytes / 1024);
  return kilobytes < 1000
    ? `${kilobytes}\u00a0KB`
    : `${Number((kilobytes / 1024).toFixed(1))}\u00a0MB`;
}
