import { createSlice, original } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import { bytesIn } from '../common/bytes.js';

// A launch reads them all, and Android cannot read back a row over 2 MB.
const MAX_BYTES = 1_500_000;

function weighed({ json, ...about }) {
  const bytes = bytesIn(json) + bytesIn(JSON.stringify(about));
  return { ...about, json, bytes };
}

function thoseThatFit(reads) {
  let room = MAX_BYTES;
  return reads.filter(({ bytes }) => {
    if (bytes > room) return false;
    room -= bytes;
    return true;
  });
}

// Some screens read every few seconds.
const RESAVE_AFTER_MS = 60 * 60_000;

const has = (reads, { clubCode, key, json, release, savedAt }) =>
  reads.some(
    read =>
      read.key === key &&
      read.clubCode === clubCode &&
      read.release === release &&
      read.json === json &&
      savedAt - read.savedAt < RESAVE_AFTER_MS,
  );

const without = (reads, { clubCode, key }) =>
  reads.filter(read => read.clubCode !== clubCode || read.key !== key);

/**
 * What can be read offline, newest first: each query's `{clubCode, key, json, savedAt}`,
 * and the `release` of the server that answered it.
 */
export const savedReadsSlice = createSlice({
  name: 'savedReads',
  initialState: { reads: [] },
  reducers: {
    readSaved(state, { payload: read }) {
      const { reads } = original(state);
      if (has(reads, read)) return;
      const kept = thoseThatFit([weighed(read), ...without(reads, read)]);
      if (!shallowEqual(kept, reads)) state.reads = kept;
    },
    readDropped(state, { payload: read }) {
      state.reads = without(state.reads, read);
    },
    clubReadsDropped(state, { payload: clubCode }) {
      state.reads = state.reads.filter(read => read.clubCode !== clubCode);
    },
  },
  selectors: {
    selectSavedReads: (state, clubCode) =>
      state.reads.filter(read => read.clubCode === clubCode),
  },
});

export const { clubReadsDropped, readDropped, readSaved } =
  savedReadsSlice.actions;
export const { selectSavedReads } = savedReadsSlice.selectors;
