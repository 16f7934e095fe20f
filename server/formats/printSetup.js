import {
  appendMarkupInsideElement,
  findElement,
  insertElementMarkupAccordingToOrderOfSiblings as insertInOrder,
  sanitizeTextContent,
} from 'write-excel-file/utility';

const SHEET = 'xl/worksheets/sheet{id}.xml';
const FITTED = '<sheetPr><pageSetUpPr fitToPage="1"/></sheetPr>';
const AS_LONG_AS_NEEDED = 0;

function headingRowOf({ sheet }, index) {
  const row = sanitizeTextContent(`'${sheet.replaceAll("'", "''")}'!$1:$1`);
  return `<definedName name="_xlnm.Print_Titles" localSheetId="${index}">${row}</definedName>`;
}

/** A feature for write-excel-file: each sheet prints one page wide, its first row on every page. */
export const onePageWide = {
  files: {
    transform: {
      [SHEET]: {
        transform: xml => insertInOrder(xml, SHEET, 'worksheet', FITTED),
        transformElementAttributes: (tag, attributes) =>
          tag === 'pageSetup'
            ? { ...attributes, fitToWidth: 1, fitToHeight: AS_LONG_AS_NEEDED }
            : attributes,
      },
      'xl/workbook.xml': {
        transform: (xml, sheets) =>
          appendMarkupInsideElement(
            xml,
            findElement(xml, 'definedNames'),
            sheets.map(headingRowOf).join(''),
          ),
      },
    },
  },
};
