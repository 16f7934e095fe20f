import { limits } from '../limits.js';
import { flag, id, list, longText, record, REQUIRED, text } from './fields.js';

export const announcementSchema = record({
  title: text().required(REQUIRED),
  body: longText().required(REQUIRED),
  attachmentIds: list(id().required(REQUIRED), { max: limits.attachments }),
});

export const correctionSchema = announcementSchema
  .shape({ notifyAgain: flag() })
  .partial();
