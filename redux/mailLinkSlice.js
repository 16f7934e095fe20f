import { createSlice } from '@reduxjs/toolkit';
import { selectCurrentCode, selectMember } from './clubsSlice.js';

/** The link that opened the app: its `path`, and any `clubCode` and `memberId` that it names. */
export const mailLinkSlice = createSlice({
  name: 'mailLink',
  initialState: null,
  reducers: {
    mailLinkOpened: (state, { payload: link }) => link,
    mailLinkDropped: () => null,
    accountKept: link => ({ ...link, memberId: null }),
  },
});

export const { accountKept, mailLinkDropped, mailLinkOpened } =
  mailLinkSlice.actions;
export const selectMailLink = mailLinkSlice.selectSlice;

/** Whom that mail was sent to, while someone else of their club is signed in. */
export function selectOtherReaderId(state) {
  const { clubCode, memberId } = selectMailLink(state) ?? {};
  const me = clubCode === selectCurrentCode(state) && selectMember(state);
  return me && me.id !== memberId ? memberId : null;
}
