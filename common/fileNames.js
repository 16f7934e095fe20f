import { bytesIn } from './bytes.js';

/**
 * A file's name, cut in the middle if a header or a disk could not hold it: the end has the
 * extension. A name may take 255 bytes, less what a browser adds, such as " (2).crdownload".
 */
export const fitName = name =>
  bytesIn(name) > 235 ? name.replace(/^(.{40}).+(.{12})$/su, '$1…$2') : name;
