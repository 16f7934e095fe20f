import { createSlice } from '@reduxjs/toolkit';

/**
 * The clubs on this device, by code. An account has a `club`, and while signed
 * in also a `member` and the club's `clock`. Its token is in secure storage.
 */
export const clubsSlice = createSlice({
  name: 'clubs',
  initialState: { currentCode: null, accounts: {} },
  reducers: {
    clubChosen(state, { payload: club }) {
      state.currentCode = club.code;
      state.accounts[club.code] ??= { club };
    },
    clubLeft(state) {
      state.currentCode = null;
    },
    signedIn(state, { payload: account }) {
      state.currentCode = account.club.code;
      state.accounts[account.club.code] = account;
    },
    accountUpdated(state, { payload: { code, ...news } }) {
      // An answer may arrive just after signing out.
      if (state.accounts[code]?.member)
        Object.assign(state.accounts[code], news);
    },
    /** Every slice drops what it holds of this club. */
    signedOut(state, { payload: code }) {
      const { name, isDemo } = state.accounts[code].club;
      state.accounts[code] = { club: { code, name, isDemo } };
      if (isDemo && state.currentCode === code) state.currentCode = null;
    },
  },
  selectors: {
    selectCurrentCode: state => state.currentCode,
    selectAccounts: state => state.accounts,
    selectClub: state => state.accounts[state.currentCode]?.club,
    selectMember: state => state.accounts[state.currentCode]?.member,
    selectClock: state => state.accounts[state.currentCode]?.clock,
  },
});

export const { accountUpdated, clubChosen, clubLeft, signedIn, signedOut } =
  clubsSlice.actions;
export const {
  selectAccounts,
  selectClock,
  selectClub,
  selectCurrentCode,
  selectMember,
} = clubsSlice.selectors;
