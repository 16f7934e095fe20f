import pino from 'pino';

// An error's message may quote a row or an address, so only its kind and place are kept.
const describeError = error => ({
  type: error.constructor.name,
  code: error.code,
  responseCode: error.responseCode,
  constraint: error.constraint,
  stack: error.stack
    ?.replace(error.message, '')
    .match(/^ {4}at .*$/gm)
    ?.join('\n'),
});

export const createLog = (level, destination) =>
  pino({ level, serializers: { err: describeError } }, destination);
