import { mixed } from 'yup';
import { announcementSchema } from '../common/schemas/announcements.js';
import { flag } from '../common/schemas/fields.js';

/** `files` holds those already attached, which have an `id`, and those just picked. */
export const noticeFormSchema = announcementSchema.shape({
  files: mixed(),
  category: mixed(),
  notifyAgain: flag(),
});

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
