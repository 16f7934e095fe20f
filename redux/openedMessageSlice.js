import { createSlice } from '@reduxjs/toolkit';

/** The message whose notification was tapped, until its club's screens can show it. */
export const openedMessageSlice = createSlice({
  name: 'openedMessage',
  initialState: null,
  reducers: {
    messageOpened: (state, { payload: message }) => message,
    messageReached: () => null,
  },
});

export const { messageOpened, messageReached } = openedMessageSlice.actions;
export const selectOpenedMessage = openedMessageSlice.selectSlice;
