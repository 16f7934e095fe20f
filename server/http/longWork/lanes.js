const KB = 1024;
const MB = 1024 * KB;

/** What any other read or write may take from the database. Beyond it, that is long work too. */
export const ORDINARY_BYTES = MB;

/**
 * Where long work runs: how many at once for `each` club and for `all`, and on how many
 * `bytes` of input and rows. A lane with a `heap`, in MB, is a process of its own.
 * With the server's, those processes must fit in 400 MB.
 */
export const lanes = {
  lists: { each: 2, all: 3, bytes: 10 * MB },
  writes: { each: 2, all: 6, bytes: 4 * MB },
  uploads: { each: 1, all: 3 },
  smallFiles: { each: 1, all: 3, bytes: 160 * KB },
  // A few kilobytes of xlsx can describe billions of cells, so even these run apart.
  // The process stays a while, since previews follow one another.
  smallImports: { each: 1, all: 1, bytes: 64 * KB, heap: 48, staysMs: 20_000 },
  heavy: { each: 1, all: 1, heap: 150 },
};

/** The lanes that each kind of route tries. Work that outgrows one is undone, and moves on. */
export const lanesOf = {
  list: ['lists', 'heavy'],
  file: ['smallFiles', 'heavy'],
  write: ['writes', 'heavy'],
  upload: ['uploads'],
  import: ['smallImports', 'heavy'],
};
