import { IS_PUBLISHED } from '../documents.js';

/** Files of notices withdrawn or never sent. A week leaves time to try sending again. */
export const deleteAbandonedFiles = (database, now) =>
  database.run(
    `delete from documents d
     where not ${IS_PUBLISHED} and d.uploaded_at < $now::timestamptz - interval '7 days'`,
    { now },
  );
