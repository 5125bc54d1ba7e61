import { unzipSync, zipSync } from 'fflate';
import { describe, expect, it } from 'vitest';
import writeXlsxFile from 'write-excel-file/node';
import { UNCALCULATED_FORMULA } from './cell.ts';
import { readTable } from './read-table.ts';

const WORKBOOK_PATH = 'xl/workbook.xml';
const SHEET_PATH = 'xl/worksheets/sheet1.xml';

function readContent(content: string | Uint8Array) {
  return readTable(Buffer.from(content), (name) => ['Address', 'Fee'].includes(name));
}

function createWorkbook(rows: unknown[][]): Promise<Buffer> {
  return writeXlsxFile(rows).toBuffer();
}

function createTwoSheetWorkbook(firstSheetRows: unknown[][]): Promise<Buffer> {
  const sheets = [
    { sheet: 'First', data: firstSheetRows },
    { sheet: 'Trips', data: [['Address'], ['Rúa 1']] },
  ];
  return writeXlsxFile(sheets).toBuffer();
}

function editXml(workbook: Uint8Array, xmlPath: string, edit: (xml: string) => string) {
  const files = unzipSync(workbook);
  return zipSync({ ...files, [xmlPath]: Buffer.from(edit(Buffer.from(files[xmlPath]).toString())) });
}

async function editSheet(edit: (xml: string) => string) {
  return editXml(await createWorkbook([['Address'], ['Rúa 1']]), SHEET_PATH, edit);
}

function createWorkbookWithCell(cellXml: string) {
  return editSheet((xml) => xml.replace('</row></sheetData>', `${cellXml}</row></sheetData>`));
}

describe('CSV', () => {
  it.each([
    ['commas', 'Address,Fee\n"Rúa 1, 2A","1,5"\n'],
    ['semicolons', 'Address;Fee\nRúa 1, 2A;1,5\n'],
    ['tabs', 'Address\tFee\nRúa 1, 2A\t1,5\n'],
    ['a byte order mark and CRLF', '\uFEFFAddress;Fee\r\nRúa 1, 2A;1,5\r\n'],
    ['a title and empty rows', 'Orders, north, Monday\n\nAddress;Fee\n;\nRúa 1, 2A;1,5\n\n'],
    ['a repeated header', 'Address;Fee\nRúa 1, 2A;1,5\nAddress;Fee\n'],
    ['a row of formula errors', 'Address;Fee\nRúa 1, 2A;1,5\n;#N/A\n'],
    ['padded cells', 'Address , Fee\n "Rúa 1, 2A", "1,5"\n'],
  ])('reads a file with %s', async (_, content) => {
    expect(await readContent(content)).toMatchObject({
      columnNames: ['Address', 'Fee'],
      rows: [{ cells: ['Rúa 1, 2A', '1,5'] }],
    });
  });

  it('numbers rows as a spreadsheet does', async () => {
    const { rows } = await readContent('Address,Fee\n"two\nlines",1\n\nRúa 2,2\n');

    expect(rows.map((row) => row.rowNumber)).toEqual([2, 4]);
  });

  it('gives empty and repeated headers their own names', async () => {
    expect((await readContent('Address,,Address\na,b,c')).columnNames).toEqual(['Address', 'Column 2', 'Address (3)']);
  });

  it('reads 5,000 rows', async () => {
    expect((await readContent(`Address\n${'Rúa 1\n'.repeat(5000)}`)).rows).toHaveLength(5000);
  });

  it.each([
    ['no_rows', ''],
    ['no_rows', 'Address,Fee\n'],
    ['not_utf8', Buffer.from('Address\nRúa 1', 'latin1')],
    ['unclosed_quote', 'Address,Fee\n"Rúa 1,5\n'],
    ['too_many_rows', `Address\n${'Rúa 1\n'.repeat(5001)}`],
    ['too_many_columns', `Address${',x'.repeat(100)}\nRúa 1`],
    ['too_large', 'x'.repeat(5 * 1024 * 1024 + 1)],
  ])('rejects a file with the problem %s', async (problem, content) => {
    await expect(readContent(content)).rejects.toThrow(new RegExp(`problem=${problem}$`));
  });
});

describe('XLSX', () => {
  it('reads text, numbers, dates and times', async () => {
    const workbook = await createWorkbook([
      ['Address', 'Phone', 'Fee', 'Date', 'Start', 'End'],
      [
        'Rúa 1',
        '099123456',
        0.1 + 0.2,
        { value: new Date('2027-04-03T00:00Z'), format: 'dd/mm/yyyy' },
        { value: new Date('2027-04-03T10:20Z'), format: 'dd/mm/yyyy hh:mm' },
        { value: 0.5, format: 'hh:mm' },
      ],
    ]);

    expect((await readContent(workbook)).rows).toEqual([
      { rowNumber: 2, cells: ['Rúa 1', '099123456', 0.3, '2027-04-03', '2027-04-03 10:20:00', '12:00:00'] },
    ]);
  });

  it.each([
    ['dd\\.mm\\.yyyy', 46_400, '2027-01-13'],
    ['[$-F800]dddd\\,\\ mmmm\\ dd\\,\\ yyyy', 46_400, '2027-01-13'],
    ['[$-F400]h:mm:ss\\ AM/PM', 0.388_888_888_888_888_8, '09:20:00'],
    ['[h]:mm:ss', 0.604_166_666_666_666_6, '14:30:00'],
    ['m/d/yy h:mm;@', 46_400.388_888_888_8, '2027-01-13 09:20:00'],
  ])('reads a serial number in the format %s', async (format, value, expectedCell) => {
    const workbook = await createWorkbook([['Address'], [{ value, format }]]);

    expect((await readContent(workbook)).rows[0].cells).toEqual([expectedCell]);
  });

  it("reads a strict workbook's date and time without a time zone", async () => {
    const row = '<row r="3"><c r="A3" t="d"><v>2027-01-13T09:20:00</v></c><c r="B3" t="d"><v>14:30:00</v></c></row>';
    const workbook = await editSheet((xml) => xml.replace('</sheetData>', `${row}</sheetData>`));

    expect((await readContent(workbook)).rows[1].cells).toEqual(['2027-01-13 09:20:00', '14:30:00']);
  });

  it.each(['1', 'true'])('reads a date in a workbook with date1904="%s"', async (flag) => {
    const workbook = editXml(
      await createWorkbook([['Address'], [{ value: 44_938, format: 'dd/mm/yyyy' }]]),
      WORKBOOK_PATH,
      (xml) => xml.replace('<workbookPr', `<workbookPr date1904="${flag}"`),
    );

    expect((await readContent(workbook)).rows[0].cells).toEqual(['2027-01-13']);
  });

  it.each([
    ['000000000', 99_123_456, '099123456'],
    ['0##" "###" "###', 99_123_456, '099 123 456'],
    ['+0', 59_899_123_456, '+59899123456'],
    ['00000', 2134, '02134'],
  ])('keeps the prefix that the number format %s adds', async (format, value, expectedCell) => {
    const workbook = await createWorkbook([['Address'], [{ value, format }]]);

    expect((await readContent(workbook)).rows[0].cells).toEqual([expectedCell]);
  });

  it.each([
    ['#,##0', 1500],
    ['0.00', 0.123_45],
  ])('ignores the number format %s', async (format, value) => {
    const workbook = await createWorkbook([['Fee'], [{ value, format }]]);

    expect((await readContent(workbook)).rows[0].cells).toEqual([value]);
  });

  it.each([
    ['a number', '<c r="B2"><f>30*0.6</f><v>18</v></c>', 18],
    ['zero', '<c r="B2"><f>30*0</f><v>0</v></c>', 0],
    ['empty text', '<c r="B2" t="str"><f>""</f><v></v></c>', ''],
    ['an error', '<c r="B2" t="e"><f>1/0</f><v>#DIV/0!</v></c>', '#DIV/0!'],
    ['nothing', '<c r="B2"><f>30*0.6</f><v></v></c>', UNCALCULATED_FORMULA],
  ])('reads a formula that stores %s as its result', async (_, cellXml, expectedCell) => {
    const workbook = await createWorkbookWithCell(cellXml);

    expect((await readContent(workbook)).rows[0].cells[1] ?? '').toBe(expectedCell);
  });

  it('does not read the placeholder 0 of a formula that is to be calculated on load', async () => {
    const workbook = editXml(
      await createWorkbookWithCell('<c r="B2"><f>30*0.6</f><v>0</v></c>'),
      WORKBOOK_PATH,
      (xml) => xml.replace('<calcPr', '<calcPr fullCalcOnLoad="1"'),
    );

    expect((await readContent(workbook)).rows[0].cells[1]).toBe(UNCALCULATED_FORMULA);
  });

  it.each([
    ['no values', [[]]],
    ['instructions', [['Read me'], ['Enter one trip per row']]],
  ])('skips a first sheet with %s', async (_, firstSheetRows) => {
    const workbook = await createTwoSheetWorkbook(firstSheetRows);

    expect((await readContent(workbook)).rows).toMatchObject([{ cells: ['Rúa 1'] }]);
  });

  it('reads a first sheet whose column names are unknown', async () => {
    const workbook = await createTwoSheetWorkbook([
      ['Kunde', 'Straße', 'Ort'],
      ['Acme', 'Ring 1', 'Ulm'],
    ]);

    expect((await readContent(workbook)).columnNames).toEqual(['Kunde', 'Straße', 'Ort']);
  });

  it.each([
    ['hidden', WORKBOOK_PATH, '<sheet ', '<sheet state="hidden" '],
    ['a chart', 'xl/_rels/workbook.xml.rels', '/worksheet"', '/chartsheet"'],
  ])('skips a first sheet that is %s', async (_, xmlPath, text, replacement) => {
    const workbook = editXml(await createTwoSheetWorkbook([['Address'], ['Rúa 2']]), xmlPath, (xml) =>
      xml.replace(text, replacement),
    );

    expect((await readContent(workbook)).rows).toMatchObject([{ cells: ['Rúa 1'] }]);
  });

  it('ignores an empty formatted cell beyond the column limit', async () => {
    const workbook = await createWorkbookWithCell('<c r="ZZ2" s="0"/>');

    expect((await readContent(workbook)).rows[0].cells).toEqual(['Rúa 1']);
  });

  it('rejects a truncated workbook', async () => {
    const workbook = await createWorkbook([['Address'], ['Rúa 1']]);

    await expect(readContent(workbook.subarray(0, 300))).rejects.toThrow('problem=invalid_workbook');
  });

  it('rejects a workbook that unpacks to more than 25 MB', async () => {
    const workbook = await editSheet((xml) => xml + ' '.repeat(26 * 1024 * 1024));

    await expect(readContent(workbook)).rejects.toThrow('problem=too_large_unpacked');
  });

  it('rejects a workbook with a value in the last cell of the sheet', async () => {
    const lastRow = '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>';
    const workbook = await editSheet((xml) => xml.replace('</sheetData>', `${lastRow}</sheetData>`));

    await expect(readContent(workbook)).rejects.toThrow('problem=too_large_unpacked');
  });
});
