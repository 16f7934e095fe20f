import { palette } from '../../common/palette.js';

// The parts of a workbook that do not grow with its cells.

const SCHEMAS = 'http://schemas.openxmlformats.org';
const RELATIONS = `${SCHEMAS}/officeDocument/2006/relationships`;

export const DECLARATION =
  '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>';
export const XMLNS = `xmlns="${SCHEMAS}/spreadsheetml/2006/main"`;

/** Places in `cellXfs`. The Text format, 49, keeps a cell as typed even after an edit. */
export const styles = { heading: 1, text: 2, figure: 3 };

const ENTITIES = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;' };

// What XML cannot hold is written as _x0000_, and so is the _ of text that looks like that.
const NEEDS_CODE = /[^\P{Cc}\t\n]|[\ufffe\uffff]|_(?=x[\da-f]{4}_)/giu;

const coded = character =>
  `_x${character.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0')}_`;

export const escaped = text =>
  text.replace(NEEDS_CODE, coded).replace(/[&<>"]/g, sign => ENTITIES[sign]);

const rgb = color => `rgb="FF${color.slice(1).toUpperCase()}"`;

const RULES = ['left', 'right', 'top', 'bottom']
  .map(side => `<${side} style="thin"><color ${rgb(palette.mist)}/></${side}>`)
  .join('');

const font = (look = '') =>
  `<font>${look}<sz val="11"/><name val="Calibri"/><family val="2"/></font>`;

const ruled = (numFmtId, fontId, fillId) =>
  `<xf numFmtId="${numFmtId}" fontId="${fontId}" fillId="${fillId}" borderId="1" xfId="0" applyNumberFormat="1" applyFont="1" applyFill="1" applyBorder="1" applyAlignment="1"><alignment vertical="center" wrapText="1"/></xf>`;

const PLAIN = '<xf numFmtId="0" fontId="0" fillId="0" borderId="0"/>';

const STYLES = `<styleSheet ${XMLNS}>
<fonts count="2">${font()}${font('<b/>')}</fonts>
<fills count="3"><fill><patternFill patternType="none"/></fill><fill><patternFill patternType="gray125"/></fill><fill><patternFill patternType="solid"><fgColor ${rgb(palette.page)}/></patternFill></fill></fills>
<borders count="2"><border/><border>${RULES}</border></borders>
<cellStyleXfs count="1">${PLAIN}</cellStyleXfs>
<cellXfs count="4">${PLAIN}${ruled(49, 1, 2)}${ruled(49, 0, 0)}${ruled(0, 0, 0)}</cellXfs>
<cellStyles count="1"><cellStyle name="Normal" xfId="0" builtinId="0"/></cellStyles>
</styleSheet>`;

const relationsTo = parts =>
  `<Relationships xmlns="${SCHEMAS}/package/2006/relationships">${parts
    .map(
      ([kind, path], i) =>
        `<Relationship Id="rId${i + 1}" Type="${RELATIONS}/${kind}" Target="${path}"/>`,
    )
    .join('')}</Relationships>`;

const typesOf = parts =>
  `<Types xmlns="${SCHEMAS}/package/2006/content-types"><Default Extension="xml" ContentType="application/xml"/><Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>${parts
    .map(
      ([kind, path]) =>
        `<Override PartName="/xl/${path}" ContentType="application/vnd.openxmlformats-officedocument.spreadsheetml.${kind}+xml"/>`,
    )
    .join('')}</Types>`;

/** Each sheet's first row and column are printed on every page. */
function workbookOf(names) {
  const sheets = names.map(
    (name, i) =>
      `<sheet name="${escaped(name)}" sheetId="${i + 1}" r:id="rId${i + 1}"/>`,
  );
  const headings = names
    .map(name => `'${escaped(name.replaceAll("'", "''"))}'`)
    .map(
      (sheet, i) =>
        `<definedName name="_xlnm.Print_Titles" localSheetId="${i}">${sheet}!$A:$A,${sheet}!$1:$1</definedName>`,
    );
  return `<workbook ${XMLNS} xmlns:r="${RELATIONS}"><bookViews><workbookView/></bookViews><sheets>${sheets.join('')}</sheets><definedNames>${headings.join('')}</definedNames></workbook>`;
}

export const worksheetPath = i => `worksheets/sheet${i + 1}.xml`;

/** By path, for a workbook of worksheets with these names. */
export function fixedParts(names) {
  const parts = [
    ...names.map((_, i) => ['worksheet', worksheetPath(i)]),
    ['sharedStrings', 'sharedStrings.xml'],
    ['styles', 'styles.xml'],
  ];
  return {
    '[Content_Types].xml': typesOf([['sheet.main', 'workbook.xml'], ...parts]),
    '_rels/.rels': relationsTo([['officeDocument', 'xl/workbook.xml']]),
    'xl/workbook.xml': workbookOf(names),
    'xl/_rels/workbook.xml.rels': relationsTo(parts),
    'xl/styles.xml': STYLES,
  };
}
