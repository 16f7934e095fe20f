import { callbackify, promisify } from 'node:util';
import express from 'express';
import multer from 'multer';
import { limits } from '../../common/limits.js';
import { Refusal } from '../../common/Refusal.js';
import { paced, weighBody } from './largeBodies.js';
import { scratchFolder } from './scratch.js';

const reader = (middleware, refusalFor) => {
  const read = promisify(middleware);
  return (req, res) =>
    read(req, res).catch(error => {
      throw refusalFor(error);
    });
};

const textRefusal = ({ status }) =>
  new Refusal(status === 413 ? 'requestTooLarge' : 'unreadable');

function textReader(parser, options) {
  const read = reader(
    parser({ limit: limits.jsonBytes, verify: weighBody, ...options }),
    textRefusal,
  );
  return paced(async (req, res) => {
    // Express would pass over the body of a caller who has left, as if it were empty.
    if (!req.socket.readable) throw new Refusal('unreadable');
    await read(req, res);
  });
}

// Whatever its Content-Type: a body left unread would pass for a change of nothing.
const readJson = textReader(express.json, { type: () => true });
const readForm = textReader(express.urlencoded);

const lengthOf = fields =>
  typeof fields === 'string'
    ? fields.length
    : Object.values(fields).reduce((sum, one) => sum + lengthOf(one), 0);

/** Multer holds an upload's text fields in memory, and limits only each by itself. */
function limitFields(req) {
  req.on('data', function measure() {
    if (lengthOf(req.body ?? '') > limits.jsonBytes)
      req.off('data', measure).emit('error', new Refusal('requestTooLarge'));
  });
}

function uploadReader({ bytes }) {
  const read = reader(
    multer({
      storage: multer.diskStorage({
        destination: callbackify(({ res }) => scratchFolder(res)),
      }),
      limits: {
        fileSize: bytes,
        files: 1,
        fields: 20,
        fieldNestingDepth: 5,
        fieldArrayIndexLimit: 20,
      },
      defParamCharset: 'utf8',
    }).single('file'),
    error => {
      if (error instanceof Refusal) return error;
      if (error.code === 'LIMIT_FILE_SIZE')
        return new Refusal('fileTooLarge', { megabytes: bytes / 2 ** 20 });
      // A full or missing disk is the server's fault, and is logged as one.
      return error.syscall ? error : new Refusal('brokenUpload');
    },
  );
  return async (req, res) => {
    limitFields(req);
    await read(req, res);
    if (!req.file) throw new Refusal('noFile');
    if (req.file.size === 0) throw new Refusal('emptyFile');
  };
}

/** How a route's body is read, if it has one. Only admitted callers get this far. */
export function bodyReader({ upload, page, body }) {
  if (upload) return uploadReader(upload);
  return body && (page ? readForm : readJson);
}
