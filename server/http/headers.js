import helmet from 'helmet';

/** An address as a Content-Security-Policy source: its origin, or an app's scheme. */
function sourceOf(address) {
  const { origin, protocol } = new URL(address);
  return origin === 'null' ? protocol : origin;
}

/** For whatever a browser draws. Data has no use for most of these. */
export function pageHeaders({ publicUrl, redirects }) {
  const secure = publicUrl.startsWith('https:');
  return helmet({
    strictTransportSecurity: secure,
    contentSecurityPolicy: {
      directives: {
        // Browsers hold the redirect after a sign-in form to this list too.
        formAction: ["'self'", ...new Set(redirects.map(sourceOf))],
        upgradeInsecureRequests: secure ? [] : null,
      },
    },
  });
}

/** Members' data must not rest in a cache, or be taken for a page. */
export function dataHeaders(req, res, next) {
  res.setHeader('Cache-Control', 'no-store');
  res.setHeader('X-Content-Type-Options', 'nosniff');
  next();
}
