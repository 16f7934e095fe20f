import { id, record } from './fields.js';

export const addresseeSchema = record({ memberId: id() });
