import { createSlice } from '@reduxjs/toolkit';
import { selectCurrentCode, selectMember } from './clubsSlice.js';

/** The `clubCode` and `memberId` of the mail whose link opened this page. */
export const mailLinkSlice = createSlice({
  name: 'mailLink',
  initialState: null,
  reducers: {
    mailLinkOpened: (state, { payload: link }) => link,
    accountKept: () => null,
  },
});

export const { accountKept, mailLinkOpened } = mailLinkSlice.actions;

/** Whom that mail was sent to, while someone else of their club is signed in. */
export function selectOtherReaderId(state) {
  const { clubCode, memberId } = mailLinkSlice.selectSlice(state) ?? {};
  const me = clubCode === selectCurrentCode(state) && selectMember(state);
  return me && me.id !== memberId ? memberId : null;
}
