import { mixed } from 'yup';
import { contentSchema } from '../common/schemas/announcements.js';
import { flag } from '../common/schemas/fields.js';
import { audienceField } from './audienceForm.js';

/**
 * `files` holds those already attached, which have an `id`, and those just picked,
 * which are each given the `category`.
 */
export const correctionFormSchema = contentSchema
  .shape({
    files: mixed().meta({ uniqueBy: file => file.id ?? file.uri }),
    keepFileIds: mixed(),
    category: mixed(),
    notifyAgain: flag(),
  })
  .transform(notice => ({
    ...notice,
    files: notice.files.map(file =>
      file.id ? file : { ...file, category: notice.category },
    ),
  }));

export const noticeFormSchema = correctionFormSchema.shape({
  to: audienceField,
});

export const noticeToForm = ({ title, body, attachments }) => ({
  title,
  body,
  files: attachments.map(({ id, fileName, sizeBytes }) => ({
    id,
    name: fileName,
    size: sizeBytes,
  })),
  keepFileIds: [],
  category: attachments[0]?.category ?? 'other',
  notifyAgain: false,
});

export const blankNotice = to => ({
  ...noticeToForm({ title: '', body: '', attachments: [] }),
  to,
});

/** The attachments that are filed nowhere else, and so would go with the notice. */
export const ownFilesOf = ({ attachments }) =>
  attachments.filter(({ audience }) => audience === 'notice');
