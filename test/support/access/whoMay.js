// Written from the manual, and never from server/rights.js. A case whose access
// is `member` is for every caller, and one whose access is `secretariat` for the
// secretariat alone, unless its route is named here.

export const SECRETARIAT = ['secretary', 'clerk'];
const CHAIRS = ['chair', 'viceChair'];
const STAFF = ['staff', 'clerk'];

/** The cases that make something make it for Aiko's committee. */
const alsoFor = {
  'GET /next-number': CHAIRS,
  'POST /events': CHAIRS,
  'POST /event-series': CHAIRS,
  'POST /polls': CHAIRS,
  'GET /announcement-audience': CHAIRS,
  'GET /events/:id/door': ['doorHelper'],
  'GET /events/:id/check-in-code': ['doorHelper'],
  'PUT /events/:id/arrivals/:memberId': ['doorHelper'],
  'POST /events/:id/visitors': ['doorHelper'],
  'PATCH /events/:id/visitors/:visitorId': ['doorHelper'],
  'DELETE /events/:id/visitors/:visitorId': ['doorHelper'],
  'GET /print/events/:id/door': ['doorHelper'],
  'GET /print/events/:id/visitors/:visitorId': ['doorHelper'],
  'GET /print/book': ['reader'],
  'GET /print/report': ['reader'],
  'GET /print/month': ['reader'],
  'GET /events/:id/export': ['reader'],
  'GET /members/:id/attendance': ['reader'],
  'GET /reports/attendance': ['reader'],
  'GET /reports/book': ['reader'],
  'GET /reports/bulletin': ['reader'],
  'GET /reports/month': ['reader'],
};

/** What chairs may do to their own committee's things. */
const FOR_ITS_CHAIRS = [
  'PATCH /events/:id',
  'POST /events/:id/preview',
  'POST /events/:id/cancel',
  'POST /events/:id/cancel/preview',
  'POST /events/:id/restore',
  'POST /events/:id/restore/preview',
  'DELETE /events/:id',
  'POST /events/:id/delete/preview',
  'POST /events/:id/remind',
  'PATCH /events/:id/meals',
  'GET /events/:id/export',
  'GET /print/events/:id/invitations',
  'PATCH /polls/:id',
  'DELETE /polls/:id',
  'POST /polls/:id/fix',
  'POST /announcements',
  'PATCH /announcements/:id',
  'DELETE /announcements/:id',
  'GET /announcements/:id/unread',
  'POST /documents',
  'PATCH /documents/:id',
  'POST /documents/:id/preview',
  'DELETE /documents/:id',
];

const notForStaff = {
  'PUT /events/:id/response': [404, 'notFound'],
  'PUT /events/:id/check-in/:token': [409, 'notOnSheet'],
  'PUT /polls/:id/answers': [404, 'notFound'],
  'POST /makeups': [403, 'notForStaff'],
};

/**
 * The `[status, code]` that refuses a kind of caller a case, or nothing if it succeeds.
 * The things in the case are those of the `owner`: the `club`, or Aiko's `committee`.
 */
export function refusalFor(kind, { access, route }, owner) {
  if (access === 'member')
    return STAFF.includes(kind) ? notForStaff[route] : undefined;
  const allowed = [
    ...SECRETARIAT,
    ...(alsoFor[route] ?? []),
    ...(owner === 'committee' && FOR_ITS_CHAIRS.includes(route) ? CHAIRS : []),
  ];
  return allowed.includes(kind) ? undefined : [403, 'secretariatOnly'];
}
