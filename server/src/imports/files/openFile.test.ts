import { strToU8, zipSync } from 'fflate';
import { expect, test } from 'vitest';
import { openFile } from './openFile';

const rowsOf = async (content) =>
  (await openFile(Buffer.from(content))).sheets[0].rows.map(({ line, cells }) => [line, ...cells]);

const workbook = (sheetData, extra = {}) =>
  zipSync(
    {
      'xl/workbook.xml': strToU8(
        '<workbook><sheets><sheet name="Menus" sheetId="1" r:id="r1"/></sheets></workbook>',
      ),
      'xl/_rels/workbook.xml.rels': strToU8(`<Relationships>
        <Relationship Id="r1" Target="sheet.xml" Type="http://schemas.openxmlformats.org/officeDocument/2006/relationships/worksheet"/>
        <Relationship Id="r2" Target="styles.xml" Type="http://schemas.openxmlformats.org/officeDocument/2006/relationships/styles"/>
      </Relationships>`),
      'xl/styles.xml': strToU8(
        '<styleSheet><cellXfs><xf numFmtId="0"/><xf numFmtId="14"/></cellXfs></styleSheet>',
      ),
      'xl/sheet.xml': strToU8(`<worksheet><sheetData>${sheetData}</sheetData></worksheet>`),
      ...extra,
    },
    { level: 0 },
  );

test.each([';', ',', '\t', ', '])(
  'rows split by “%s” keep the lines that they start on',
  async (separator) => {
    const csv = 'List, as of May\r\n\r\nName|X\r\n"Two\nlines"|"3,5"\r\n---|\rLast|"4,5"'.replaceAll(
      '|',
      separator,
    );
    expect((await rowsOf(csv)).slice(1)).toEqual([
      [3, 'Name', 'X'],
      [4, 'Two\nlines', '3,5'],
      [7, 'Last', '4,5'],
    ]);
  },
);

const savedAs = {
  'UTF-8': (text) => Buffer.from(text),
  'UTF-8 with a mark': (text) => Buffer.from(`\uFEFF${text}`),
  'UTF-16': (text) => Buffer.from(`\uFEFF${text}`, 'utf16le'),
  'big-endian UTF-16': (text) => Buffer.from(`\uFEFF${text}`, 'utf16le').swap16(),
  'Windows-1252': (text) =>
    Buffer.from(text.replace('œ', '\x9C').replace('’', '\x92').replace('€', '\x80'), 'latin1'),
};

test.each(Object.keys(savedAs))(
  'one accent, early or late, is enough in a file saved as %s',
  async (encoding) => {
    for (const name of ['Cœur de ville', 'l’Étang', '2 €', 'Noël', 'Août', 'Crèche', 'N° 3', 'SANTÉ', 'Île'])
      expect((await rowsOf(savedAs[encoding](`Nom;Tel\r\n${name};15`)))[1]).toEqual([2, name, '15']);
    const late = await rowsOf(savedAs[encoding](`${`${'Plain '.repeat(50)};1\n`.repeat(1000)}Léa;2`));
    expect(late.at(-1)).toEqual([1001, 'Léa', '2']);
  },
);

test('a workbook gives its row numbers, and its dates as days', async () => {
  const rows =
    '<row r="3"><c r="A3" s="1"><v>45356</v></c><c r="C3" t="inlineStr"><is><t>Melon</t></is></c></row>';
  expect(await rowsOf(workbook(rows))).toEqual([[3, '2024-03-05', '', 'Melon']]);
});

test('GeoJSON gives a row for each feature, placed at the middle of its shape', async () => {
  const features = [
    {
      properties: { name: 'Park' },
      geometry: {
        coordinates: [
          [
            [3, 43],
            [4, 43],
            [4, 44],
            [3, 43],
          ],
        ],
      },
    },
    { properties: { glass: true }, geometry: null },
  ];
  expect((await rowsOf(JSON.stringify({ features }))).slice(1)).toEqual([
    [1, 'Park', '', 'POINT (3.5 43.5)'],
    [2, '', 'true', ''],
  ]);
});

test.each([
  ['an open quotation mark', () => 'a;b\n"c;d\ne;f\ng;h\n', 'Line 2 opens a quotation mark'],
  ['too many rows', () => 'a;b\n'.repeat(51_000), 'more than 50,000 rows'],
  ['a PDF', () => '%PDF-1.4', 'cannot be read'],
  ['a cut-off workbook', () => workbook('').slice(0, 200), 'cannot be read'],
  ['a far-off cell', () => workbook('<row r="9000"><c r="XFD9000"><v>1</v></c></row>'), 'too many cells'],
  [
    'a workbook that unpacks to 70 MB',
    () => workbook('', { 'xl/big.xml': new Uint8Array(70e6) }),
    'too many cells',
  ],
  ['broken JSON', () => '{\n"features": [],\n}', 'not valid JSON at line 3'],
  ['other JSON', () => '[{"name": "Park"}]', 'not a GeoJSON'],
])('a file with %s is refused, with the cause', async (_, content, cause) => {
  await expect(rowsOf(content())).rejects.toThrow(cause);
});
