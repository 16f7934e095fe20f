import { array } from 'yup';
import { documentSchema } from '../common/schemas/documents.js';

export const documentFormSchema = documentSchema.shape({
  files: array().min(1, { code: 'errors.noFile' }),
});

export const blankDocument = eventId => ({
  files: [],
  title: '',
  category: eventId ? 'material' : 'newsletter',
  eventId,
});
