import { mixed } from 'yup';
import { announcementSchema } from '../common/schemas/announcements.js';
import { flag } from '../common/schemas/fields.js';

/**
 * `files` holds those already attached, which have an `id`, and those just picked,
 * which are each given the `category`.
 */
export const noticeFormSchema = announcementSchema
  .shape({
    files: mixed().meta({ uniqueBy: file => file.id ?? file.uri }),
    category: mixed(),
    notifyAgain: flag(),
  })
  .transform(notice => ({
    ...notice,
    files: notice.files.map(file =>
      file.id ? file : { ...file, category: notice.category },
    ),
  }));

export const noticeToForm = ({
  title = '',
  body = '',
  attachments = [],
} = {}) => ({
  title,
  body,
  files: attachments.map(({ id, fileName, sizeBytes }) => ({
    id,
    name: fileName,
    size: sizeBytes,
  })),
  category: 'other',
  notifyAgain: false,
});
