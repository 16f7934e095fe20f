import { downloadFresh, upload } from './files.js';
import { repeatable, savesNothing } from '../api/http.js';

export const downloadSpreadsheet = ({ path, name, format }) =>
  downloadFresh(
    `${path}${path.includes('?') ? '&' : '?'}format=${format}`,
    `${name}.${format}`,
  );

export const previewRoster = ({ file, options }) =>
  upload('/members/import', file, options, savesNothing);

export const importRoster = ({ file, options }) =>
  upload('/members/import', file, { ...options, commit: true }, repeatable);
