import { hashOf, newSecret } from './secrets.js';

// A visit is one address asking for codes under one PKCE challenge. An attempt is
// one drawing of its code form: the visit's key, a dot, and a secret of that form.
// Whoever made the link can work the key out, so only the secret proves anything.

const digestOf = (...parts) => hashOf(parts.join(' ')).toString('base64url');

const visitOf = attempt => attempt.split('.')[0];

export const visitKey = (codeChallenge, contact) =>
  digestOf(codeChallenge, contact);

export const newAttempt = earlier => `${visitOf(earlier)}.${newSecret()}`;

export const keyHashOf = attempt => hashOf(visitOf(attempt));

/** Eight digits alone could be found from their hash, so the visit's key salts them. */
export const codeHashOf = (attempt, code) =>
  hashOf(`${visitOf(attempt)} ${code}`);

/** The same for each tap. A code's id is random, and never leaves the server. */
export const grantFor = (attempt, codeId, memberId) =>
  digestOf(visitOf(attempt), codeId, memberId);
