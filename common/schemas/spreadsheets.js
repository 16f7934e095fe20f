import { choice, record } from './fields.js';

export const spreadsheetFormats = ['xlsx', 'csv'];

export const exportSchema = record({
  format: choice(spreadsheetFormats).default('xlsx'),
});
