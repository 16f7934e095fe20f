import { getLocales } from 'expo-localization';
import { printAsync } from 'expo-print';
import { PAGE_MARGIN } from '../../common/paper.js';

const A4 = { width: 595, height: 842 };
const LETTER = { width: 612, height: 792 };
const LETTER_REGIONS = ['US', 'CA', 'MX', 'PH'];

// iOS lays the page out before it asks for a printer, and ignores the margins of CSS.
const forIos = () => ({
  ...(LETTER_REGIONS.includes(getLocales()[0].regionCode) ? LETTER : A4),
  margins: {
    top: PAGE_MARGIN,
    right: PAGE_MARGIN,
    bottom: PAGE_MARGIN,
    left: PAGE_MARGIN,
  },
});

/** Opens the system's print dialog on a page, which is written to no file. */
export async function print(html) {
  try {
    await printAsync({ html, ...forIos() });
  } catch (error) {
    // That is Cancel, on iOS.
    if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
  }
}
