// read-excel-file returns plain values only: no formula errors, number formats or sheet visibility. This module edits
// the few affected cells as text before that parser runs, because the DOM of a 25 MB sheet exceeds the worker's heap.
import { mapValues, unescape } from 'es-toolkit';
import { format as formatNumber, isDateFormat } from 'numfmt';
import { UNCALCULATED_FORMULA } from './cell.ts';
import type { XmlByPath } from './xlsx-archive.ts';

const WORKBOOK_PATH = 'xl/workbook.xml';
const RELATIONSHIPS_PATH = 'xl/_rels/workbook.xml.rels';
const STYLES_PATH = 'xl/styles.xml';

/** Captures the attributes, the formula element and the value of a cell: `<c r="A1"><f>B1*2</f><v>4</v></c>`. */
const CELL_PATTERN = /<c( [^<>]*)>\s*(<f\b[^<>]*(?:\/>|>[^<]*<\/f>)\s*)?(?:<v>([^<]*)<\/v>\s*|<v ?\/>\s*)?<\/c>/g;
/** A phone number or postcode whose leading zero or plus sign comes from its number format. */
const PREFIXED_DIGITS_PATTERN = /^\(?[0+]\d[\d ().-]{2,}$/;

type Attributes = Partial<Record<string, string>>;

interface RawCell {
  type: string;
  hasFormula: boolean;
  value: string;
  formatCode: string | undefined;
}

function parseAttributes(tag: string): Attributes {
  const matches = [...tag.matchAll(/\s([\w:]+)="([^"]*)"/g)];
  return Object.fromEntries(matches.map(([, name, value = '']) => [name, unescape(value)]));
}

function listElements(xml: string | undefined, name: string): Attributes[] {
  return xml?.match(new RegExp(`<${name}\\b[^<]*`, 'g'))?.map(parseAttributes) ?? [];
}

/** The custom number format of each cell style, by style index. Date formats are left to the parser. */
function listFormatCodes(stylesXml = ''): (string | undefined)[] {
  // Conditional formats, which follow the cell styles, can reuse a format's id.
  const [formatsXml, cellStylesXml] = stylesXml.split(/<\/?cellXfs\b/);
  const numberFormats = listElements(formatsXml, 'numFmt').filter(({ formatCode = '' }) => !isDateFormat(formatCode));
  const formatCodeById = new Map(numberFormats.map(({ numFmtId, formatCode }) => [numFmtId, formatCode]));
  return listElements(cellStylesXml, 'xf').map(({ numFmtId }) => formatCodeById.get(numFmtId));
}

/** The text to read instead of a cell that the parser would misread. */
function findReplacementText(
  { type, hasFormula, value, formatCode }: RawCell,
  isCalculatedOnLoad: boolean,
): string | undefined {
  // The parser reads an error such as #N/A as empty, and an ISO 8601 date in the server's time zone.
  if (type === 'e' || type === 'd') return value;
  if (type !== 'n') return undefined;
  // A program that cannot calculate stores no result, or stores 0 and asks the spreadsheet to calculate on load.
  if (hasFormula && (value === '' || (value === '0' && isCalculatedOnLoad))) return UNCALCULATED_FORMULA;
  if (formatCode === undefined || !/^\d+$/.test(value)) return undefined;
  const displayedText = formatNumber(formatCode, Number(value), { throws: false });
  return PREFIXED_DIGITS_PATTERN.test(displayedText) ? displayedText : undefined;
}

/** The parser ignores the namespace prefixes of elements, and recognises the 1904 date system only as `1`. */
function normalizeSyntax(xml: string): string {
  return xml.replace(/(<\/?)\w+:/g, '$1').replace(/ (date1904|fullCalcOnLoad)="true"/g, ' $1="1"');
}

/** Rewrites the workbook so that the parser reads the values that a spreadsheet displays. */
export function normalizeWorkbook(originalFiles: XmlByPath): XmlByPath {
  const files = mapValues(originalFiles, normalizeSyntax);
  const formatCodes = listFormatCodes(files[STYLES_PATH]);
  const isCalculatedOnLoad = listElements(files[WORKBOOK_PATH], 'calcPr')[0]?.fullCalcOnLoad === '1';

  function normalizeCell(cellXml: string, attributesXml: string, formulaXml?: string, value = ''): string {
    const { r: reference, t: type = 'n', s: styleIndex } = parseAttributes(attributesXml);
    const cell = { type, hasFormula: formulaXml !== undefined, value, formatCode: formatCodes[Number(styleIndex)] };
    const text = findReplacementText(cell, isCalculatedOnLoad);
    return text === undefined ? cellXml : `<c r="${reference}" t="str"><v>${text}</v></c>`;
  }

  return mapValues(files, (xml) => xml.replace(CELL_PATTERN, normalizeCell));
}

/** The sheets that are neither hidden nor a chart, counting from 1. */
export function listVisibleSheetNumbers(files: XmlByPath): number[] {
  const chartRelationships = listElements(files[RELATIONSHIPS_PATH], 'Relationship').filter(({ Type }) =>
    Type?.endsWith('/chartsheet'),
  );
  const chartIds = new Set(chartRelationships.map(({ Id }) => Id));
  return listElements(files[WORKBOOK_PATH], 'sheet').flatMap(({ state = 'visible', 'r:id': id }, index) =>
    state === 'visible' && !chartIds.has(id) ? index + 1 : [],
  );
}
