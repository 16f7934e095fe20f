import { once } from 'node:events';

// The process that workbookProcess.js starts: one call in, one answer out.

const [{ module, name, args }] = await once(process, 'message');
try {
  const { [name]: work } = await import(module);
  process.send({ result: await work(...args) });
} catch (error) {
  // An error loses its class and fields on the way, so a Refusal also goes as data.
  process.send({ error, refusal: error.toJSON?.() });
}
