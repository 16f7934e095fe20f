import { useSelector } from 'react-redux';
import { wordsFor } from '../common/launchWords.js';
import { platform } from '../platform/current.js';
import { selectLanguage } from '../redux/preferencesSlice.js';

/** `{t, format, language}` for whoever is reading. */
export const useWords = () =>
  wordsFor(useSelector(selectLanguage), platform.dateStyle);
