import { isPublished } from '../documentFields.js';

/** Files of notices withdrawn or never sent. A week leaves time to try sending again. */
export const deleteAbandonedFiles = (database, now) =>
  database.run(
    `delete from documents d
     where not ${isPublished('d')} and d.uploaded_at < $now::timestamptz - interval '7 days'`,
    { now },
  );
