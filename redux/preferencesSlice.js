import { createSlice } from '@reduxjs/toolkit';
import { languageAmong } from '../common/locales.js';
import { platform } from '../platform/current.js';
import { selectMember, signedIn } from './clubsSlice.js';

/**
 * The `language` that was picked on this device, if any. Picked with no member
 * signed in, it is `unclaimed`, and becomes the pick of the next one who does.
 */
export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: {},
  reducers: {
    languageChosen: (state, { payload: { language, unclaimed } }) => ({
      language,
      unclaimed,
    }),
  },
  extraReducers: builder =>
    builder.addCase(signedIn, (state, { payload: { club } }) => {
      if (!club.isDemo) state.unclaimed = false;
    }),
  selectors: {
    /** Undefined on a device that has neither language. */
    selectDeviceLanguage: ({ language }) =>
      language ?? languageAmong(platform.languages),
    selectUnclaimedLanguage: ({ language, unclaimed }) =>
      unclaimed ? language : undefined,
  },
});

export const { languageChosen } = preferencesSlice.actions;
export const { selectDeviceLanguage, selectUnclaimedLanguage } =
  preferencesSlice.selectors;

/** For a member the server decides, having heard this device's. */
export const selectLanguage = state =>
  selectMember(state)?.language ?? selectDeviceLanguage(state) ?? 'en';
