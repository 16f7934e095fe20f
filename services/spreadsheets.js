import { downloadFresh } from './files.js';

export const downloadSpreadsheet = ({ path, name, format }) =>
  downloadFresh(
    `${path}${path.includes('?') ? '&' : '?'}format=${format}`,
    `${name}.${format}`,
  );
