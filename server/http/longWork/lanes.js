const KB = 1024;
const MB = 1024 * KB;

/** The bytes that any read or write may take from the database before it is long work too. */
export const ORDINARY = { read: MB, write: 4 * MB };

/**
 * Where long work runs: how many at once for `each` club and for `all`, on how many bytes
 * of `input`, and of `rows` from the database. A lane that is `apart` is a process of its own,
 * with MB of `heap` and of `memory` in all. Either fits beside the server in 400 MB. When both
 * at once would not, one `givesWay`: its work is undone, and waits for the other lane.
 */
export const lanes = {
  reads: { each: 2, all: 4, rows: ORDINARY.read },
  writes: { each: 2, all: 6, input: 2 * MB, rows: ORDINARY.write },
  uploads: { each: 1, all: 3 },
  smallFiles: { each: 1, all: 3, rows: 160 * KB },
  light: {
    each: 1,
    all: 1,
    input: 64 * KB,
    rows: 10 * MB,
    apart: { heap: 80, memory: 190, givesWay: true },
  },
  // It gives way for the processor, but only a little: it may hold its club's lock.
  heavy: {
    each: 1,
    all: 1,
    slow: true,
    input: 32 * MB,
    apart: { heap: 150, memory: 230, niceness: 2 },
  },
};

/** The lanes that each kind of work tries. What outgrows one is undone, and moves on. */
export const lanesOf = {
  list: ['reads', 'light', 'heavy'],
  file: ['smallFiles', 'light', 'heavy'],
  // Years of marks would keep the light lane for seconds.
  years: ['smallFiles', 'heavy'],
  write: ['writes', 'light', 'heavy'],
  upload: ['uploads'],
  // Always apart, since a few kilobytes of xlsx can describe billions of cells.
  import: ['light', 'heavy'],
  outgrown: ['light', 'heavy'],
};
