import { createSlice } from '@reduxjs/toolkit';
import { getLocales } from 'expo-localization';
import { selectClub, selectMember } from './clubsSlice.js';

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: () => ({
    language: getLocales()[0].languageCode === 'ja' ? 'ja' : 'en',
  }),
  reducers: {
    languageChosen(state, { payload: language }) {
      state.language = language;
    },
  },
});

export const { languageChosen } = preferencesSlice.actions;

/** A member's own language, as in their mail; otherwise this device's. */
export const selectLanguage = state =>
  (!selectClub(state)?.isDemo && selectMember(state)?.language) ||
  state.preferences.language;
