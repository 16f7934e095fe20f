import { mixed } from 'yup';
import { contentSchema } from '../common/schemas/announcements.js';
import { audienceOf } from '../common/schemas/audience.js';
import { flag, rule } from '../common/schemas/fields.js';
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

/** In Documents the bulletin has its notice's title, whatever its file was called. */
export const bulletinFormSchema = noticeFormSchema
  .shape({
    files: noticeFormSchema.fields.files.test(
      rule({ code: 'errors.noFile' }, files => files.length > 0),
    ),
  })
  .transform(({ files, ...notice }) => ({
    ...notice,
    files: files.map((file, i) =>
      i === 0 ? { ...file, title: notice.title } : file,
    ),
  }));

export const noticeToForm = ({
  title,
  body,
  attachments,
  linkFiles = false,
}) => ({
  title,
  body,
  linkFiles,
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

export const bulletinOf = ({ t, format }, club, today, file) => ({
  ...blankNotice(audienceOf({})),
  title: t('notices.bulletin.title', { date: format.date(today) }),
  body: t('notices.bulletin.body', { club: club.name }),
  files: [file],
  category: 'newsletter',
});

/** The attachments that are filed nowhere else, and so would go with the notice. */
export const ownFilesOf = ({ attachments }) =>
  attachments.filter(({ audience }) => audience === 'notice');
