import { categories } from '../categories.js';
import { audienceFields, audienceOf, audienceSchema } from './audience.js';
import { choice, record, REQUIRED, text } from './fields.js';
import { pageSchema } from './page.js';

const LONGEST_FILE_NAME = 255;

/** What a document is listed by. */
export const listingSchema = record({
  title: text().required(REQUIRED),
  category: choice(categories).required(REQUIRED),
});

export const documentSchema = listingSchema.shape({
  ...audienceFields,
  fileName: text(LONGEST_FILE_NAME),
  purpose: choice(['notice']),
});

/** `place` is one field, so that two people's moves clash and never combine. */
export const documentChangesSchema = listingSchema
  .shape({ place: audienceSchema.default(undefined) })
  .partial();

/** Where a document is filed, or null while only a notice carries it. */
export const placeOf = document =>
  document.audience === 'notice' ? null : audienceOf(document);

/** What an upload says of its file, which is as much input as its fields are. */
export const fileFactsSchema = record({
  fileName: text(LONGEST_FILE_NAME).required(REQUIRED),
  mimeType: text().required(REQUIRED),
});

export const documentPageSchema = pageSchema.shape({
  category: choice(categories),
});
