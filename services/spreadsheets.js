import { downloadFresh, upload } from './files.js';
import { repeatable, savesNothing } from '../api/http.js';

export const downloadSpreadsheet = ({ path, name, format }) =>
  downloadFresh(
    `${path}${path.includes('?') ? '&' : '?'}format=${format}`,
    `${name}.${format}`,
  );

const sendImport =
  (fields, config) =>
  ({ path, file, options, answers }) =>
    upload(
      path,
      file,
      { ...options, answers: JSON.stringify(answers), ...fields },
      config,
    );

export const previewImport = sendImport({}, savesNothing);

export const saveImport = sendImport(
  { commit: true },
  { ...repeatable, stopped: 'work.importStopped' },
);
