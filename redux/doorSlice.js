import { createSelector, createSlice } from '@reduxjs/toolkit';
import { afterTap } from '../utils/door.js';

/**
 * The door's `rows` on this device by their ids, each a `door` as it was last read or one
 * tap. Sending is `stalled` while the server does not answer.
 */
export const doorSlice = createSlice({
  name: 'door',
  initialState: { rows: {}, stalled: false },
  reducers: {
    rowsChanged: (state, { payload: rows }) => ({ ...state, rows }),
    sendingStalled(state, { payload: stalled }) {
      state.stalled = stalled;
    },
  },
  selectors: {
    selectRows: state => state.rows,
    selectStalled: state => state.stalled,
  },
});

export const { rowsChanged, sendingStalled } = doorSlice.actions;
export const { selectRows, selectStalled } = doorSlice.selectors;

export const selectDoor = (state, eventId) => selectRows(state)[eventId]?.door;

/** Oldest first. */
export const selectTaps = createSelector(selectRows, rows =>
  Object.values(rows)
    .filter(row => !row.door)
    .sort((one, other) => one.tappedAt - other.tappedAt),
);

/** A door's people by id, with this device's taps laid over them. */
export const selectPeople = createSelector(
  selectDoor,
  selectTaps,
  (door, taps) => {
    const people = new Map(door?.people.map(one => [one.memberId, one]));
    taps.forEach(tap => {
      const person = people.get(tap.memberId);
      if (person && tap.eventId === door.event.id && !tap.refusal)
        people.set(tap.memberId, afterTap(person, tap));
    });
    return people;
  },
);
