import { downloadFresh, upload } from './files.js';

export const downloadSpreadsheet = ({ path, name, format }) =>
  downloadFresh(
    `${path}${path.includes('?') ? '&' : '?'}format=${format}`,
    `${name}.${format}`,
  );

export const previewRoster = ({ file, options }) =>
  upload('/members/import', file, options);

export const importRoster = ({ file, options }) =>
  previewRoster({ file, options: { ...options, commit: true } });
