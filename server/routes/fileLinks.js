import { slicesOf } from '../actions/documents.js';
import { openLink } from '../actions/personalLinks.js';
import { linkedFile } from '../queries/linkedThings.js';
import { streamed } from './responders.js';

// A browser shows these without running anything in them as Tsudoi.
const SAFE_TO_SHOW = /^(application\/pdf|image\/(png|jpeg|gif|webp))$/;

const SHOWN = {
  inline: true,
  // A PDF viewer is a plug-in, in a page that the browser styles. A sandbox would stop it.
  policy:
    "default-src 'none'; object-src 'self'; img-src 'self'; style-src 'unsafe-inline'",
};
const SAVED = {
  type: 'application/octet-stream',
  policy: "default-src 'none'; sandbox",
};

export default [
  {
    // It marks nothing as read, since mail scanners open it too.
    route: 'GET /f/:token',
    access: 'public',
    page: true,
    async handle(call) {
      const { db, thing: file } = await openLink(call, linkedFile);
      const { fileName, mimeType: type, sizeBytes: size } = file;
      const { policy, ...manner } = SAFE_TO_SHOW.test(type) ? SHOWN : SAVED;
      const respond = streamed({ fileName, type, size, ...manner }, () =>
        slicesOf(db, file),
      );
      return res =>
        respond(
          res.set({
            'Content-Security-Policy': policy,
            'X-Robots-Tag': 'noindex',
          }),
        );
    },
  },
];
