import { choice, id, record, REQUIRED, text } from './fields.js';
import { pageSchema } from './page.js';

const LONGEST_FILE_NAME = 255;

export const categories = ['newsletter', 'material', 'other'];

export const documentSchema = record({
  title: text().required(REQUIRED),
  category: choice(categories).required(REQUIRED),
  fileName: text(LONGEST_FILE_NAME),
  eventId: id(),
  purpose: choice(['notice']),
});

/** What an upload says of its file, which is as much input as its fields are. */
export const fileFactsSchema = record({
  fileName: text(LONGEST_FILE_NAME).required(REQUIRED),
  mimeType: text().required(REQUIRED),
});

export const documentPageSchema = pageSchema.shape({
  category: choice(categories),
});
