import { array } from 'yup';
import { listingSchema, placeOf } from '../common/schemas/documents.js';
import { audienceField } from './audienceForm.js';

export const documentFormSchema = listingSchema.shape({ place: audienceField });

export const uploadFormSchema = documentFormSchema.shape({
  files: array().min(1, { code: 'errors.noFile' }),
});

export const blankDocument = place => ({
  files: [],
  title: '',
  category: place.eventId || place.committeeId ? 'material' : 'newsletter',
  place,
});

export const documentToForm = document => ({
  title: document.title,
  category: document.category,
  place: placeOf(document),
});
