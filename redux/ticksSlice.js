import { createSlice } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import { signedOut } from './clubsSlice.js';

const NONE = {};

/**
 * What has been ticked on attendance sheets but not yet saved: a
 * `{result, exempt?}` by club code, then event id, then member id.
 */
export const ticksSlice = createSlice({
  name: 'ticks',
  initialState: {},
  reducers: {
    ticked(state, { payload: { code, eventId, ticks } }) {
      state[code] ??= {};
      state[code][eventId] ??= {};
      const sheet = state[code][eventId];
      Object.entries(ticks).forEach(([memberId, tick]) => {
        sheet[memberId] = { ...sheet[memberId], ...tick };
      });
    },
    /** Forgets these `ticks`, but none that changed while they were being saved. */
    ticksDropped(state, { payload: { code, eventId, ticks } }) {
      const sheet = state[code]?.[eventId];
      if (!sheet) return;
      const kept = Object.entries(sheet).filter(
        ([memberId, tick]) => !shallowEqual(tick, ticks[memberId]),
      );
      if (kept.length > 0) state[code][eventId] = Object.fromEntries(kept);
      else delete state[code][eventId];
    },
  },
  extraReducers: builder =>
    builder.addCase(signedOut, (state, { payload: code }) => {
      delete state[code];
    }),
  selectors: {
    selectTicks: (state, { code, eventId }) => state[code]?.[eventId] ?? NONE,
  },
});

export const { ticked, ticksDropped } = ticksSlice.actions;
export const { selectTicks } = ticksSlice.selectors;
