import { createSelector, createSlice } from '@reduxjs/toolkit';

// More than the server lists for catching up.
const MESSAGES_REMEMBERED = 200;

/**
 * The clubs on this device, by code. An account has a `club`, and while signed in
 * also a `member`, the club's `clock`, the server's `release`, `signedInAt`, its
 * `seenMessageIds` and any unsent `readMarks`. Its token is in secure storage. One that was
 * ended from elsewhere has its `endReason`, and may count the door's `lostTaps`.
 */
export const clubsSlice = createSlice({
  name: 'clubs',
  initialState: { currentCode: null, accounts: {} },
  reducers: {
    clubChosen(state, { payload: club }) {
      state.currentCode = club.code;
      if (!state.accounts[club.code]?.member)
        state.accounts[club.code] = { ...state.accounts[club.code], club };
    },
    clubLeft(state) {
      state.currentCode = null;
    },
    signedIn(state, { payload: account }) {
      state.currentCode = account.club.code;
      state.accounts[account.club.code] = { ...account, seenMessageIds: [] };
    },
    accountRestored(state, { payload: account }) {
      state.currentCode ??= account.club.code;
      state.accounts[account.club.code] = account;
    },
    accountUpdated(state, { payload: { code, ...news } }) {
      // An answer may arrive just after signing out.
      if (state.accounts[code]?.member)
        Object.assign(state.accounts[code], news);
    },
    accountsAdopted(state, { payload: accounts }) {
      state.accounts = accounts;
    },
    messageSeen(state, { payload: { clubCode, id } }) {
      const ids = state.accounts[clubCode].seenMessageIds;
      ids.unshift(id);
      ids.splice(MESSAGES_REMEMBERED);
    },
    signedOut(state, { payload: code }) {
      const { club, endReason, lostTaps } = state.accounts[code];
      const { name, isDemo, officeEmail, officePhone } = club;
      state.accounts[code] = {
        club: { code, name, isDemo, officeEmail, officePhone },
        endReason,
        lostTaps,
      };
    },
  },
  selectors: {
    selectCurrentCode: state => state.currentCode,
    selectAccounts: state => state.accounts,
    selectClub: state => state.accounts[state.currentCode]?.club,
    selectMember: state => state.accounts[state.currentCode]?.member,
    selectClock: state => state.accounts[state.currentCode]?.clock,
    selectRelease: (state, code) => state.accounts[code]?.release,
  },
});

export const {
  accountRestored,
  accountsAdopted,
  accountUpdated,
  clubChosen,
  clubLeft,
  messageSeen,
  signedIn,
  signedOut,
} = clubsSlice.actions;
export const {
  selectAccounts,
  selectClock,
  selectClub,
  selectCurrentCode,
  selectMember,
  selectRelease,
} = clubsSlice.selectors;

const NO_VERBS = [];

export const selectVerbs = state => selectMember(state)?.can ?? NO_VERBS;

/** The accounts that are signed in. A visit to the demo is none. */
export const selectMemberships = createSelector(selectAccounts, accounts =>
  Object.values(accounts).filter(({ club, member }) => member && !club.isDemo),
);

/** What a member has read is theirs to keep only while this stays the same. */
export const rightsOf = ({ can, canClubWide, chairOf }) =>
  JSON.stringify([can, canClubWide, chairOf]);
