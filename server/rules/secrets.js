import { createHash } from 'node:crypto';
import { customAlphabet, nanoid } from 'nanoid';

/** Anyone may visit the demo, so its token in each language is fixed. */
export const DEMO_TOKENS = { en: 'demo', ja: 'demo-ja' };

export const newSecret = () => nanoid(43);

export const newSignInCode = customAlphabet('0123456789', 8);

export const hashOf = secret => createHash('sha256').update(secret).digest();
