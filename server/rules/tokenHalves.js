import { hash } from 'node:crypto';

// A browser keeps a token as two halves, of which neither tells anything alone.

const bytesOf = text => Buffer.from(text, 'base64url');

// eslint-disable-next-line no-bitwise
const xor = (bytes, pad) => bytes.map((byte, i) => byte ^ pad[i]);

/** The same token always splits the same way, so two tabs' cookies cannot be mismatched. */
export function splitToken(token) {
  const key = hash('sha512', token, 'base64url');
  const sealed = xor(Buffer.from(token), bytesOf(key)).toString('base64url');
  return { key, sealed };
}

export const joinToken = ({ key, sealed = '' }) =>
  xor(bytesOf(sealed), bytesOf(key)).toString();
