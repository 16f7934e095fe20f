import { limits } from '../limits.js';
import { audienceFields } from './audience.js';
import {
  flag,
  id,
  list,
  longText,
  record,
  REQUIRED,
  text,
  writtenFlag,
} from './fields.js';

const documentIds = () =>
  list(id().required(REQUIRED), { max: limits.attachments });

/** What can be corrected once it is sent. */
export const contentSchema = record({
  title: text().required(REQUIRED),
  body: longText().required(REQUIRED),
  attachmentIds: documentIds(),
  linkFiles: flag(),
});

export const announcementSchema = contentSchema.shape(audienceFields);

export const correctionSchema = contentSchema
  .shape({ keepFileIds: documentIds(), notifyAgain: flag() })
  .partial();

export const withdrawalSchema = record({ keepFiles: writtenFlag() });

/** Once a notice's event is deleted, nowhere is left to file its files for the same people. */
export const canKeepFiles = ({ audience, eventId }) =>
  audience !== 'event' || Boolean(eventId);
