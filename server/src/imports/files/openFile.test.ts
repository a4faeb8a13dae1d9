import { strToU8, zipSync } from 'fflate';
import { expect, test } from 'vitest';
import { asUpload } from '../../files/temporary';
import { withSpools } from '../spool';
import { openFile } from './openFile';

const rowsOf = (content) =>
  asUpload({ name: 'list', bytes: Buffer.from(content) }, ({ path }) =>
    withSpools(async (newSpool) =>
      [...(await openFile(path, newSpool)).sheets[0].rows].map(({ line, cells }) => [line, ...cells]),
    ),
  );

const workbook = (sheetData, extra = {}) =>
  zipSync(
    {
      'xl/workbook.xml': strToU8(
        '<workbook><sheets><sheet name="Menus" sheetId="1" r:id="r1"/></sheets></workbook>',
      ),
      'xl/_rels/workbook.xml.rels': strToU8(`<Relationships>
        <Relationship Id="r1" Target="sheet.xml" Type="http://schemas.openxmlformats.org/officeDocument/2006/relationships/worksheet"/>
        <Relationship Id="r2" Target="styles.xml" Type="http://schemas.openxmlformats.org/officeDocument/2006/relationships/styles"/>
        <Relationship Id="r3" Target="/xl/strings.xml" Type="http://schemas.openxmlformats.org/officeDocument/2006/relationships/sharedStrings"/>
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

test('a workbook gives shared and styled texts, results of formulas, and times', async () => {
  const parts = {
    'xl/strings.xml': strToU8(
      '<x:sst><x:si><x:t>Nom</x:t></x:si><si><r><t>Riz </t></r><r><t>&amp; thé_x000A_vert</t></r><rPh><t>ri</t></rPh></si></x:sst>',
    ),
    'xl/styles.xml': strToU8(`<styleSheet>
      <numFmts><numFmt numFmtId="164" formatCode="[$-40C]d\\ mmmm\\ yyyy;@"/><numFmt numFmtId="165" formatCode="0.00&quot; m&quot;"/></numFmts>
      <cellStyleXfs><xf numFmtId="14"/></cellStyleXfs>
      <cellXfs><xf numFmtId="0"/><xf numFmtId="164"/><xf numFmtId="165"/><xf numFmtId="20"/></cellXfs></styleSheet>`),
  };
  const rows = `<row><c t="s"><v>0</v></c></row>
    <row><c t="s"><v>1</v></c><c s="1"><v>45356.75</v></c><c s="2"><f>A1</f><v>1.8999999999999999</v></c>
      <c s="3"><v>0.354166666666</v></c><c t="e"><v>#N/A</v></c><c t="b"><v>0</v></c></row>`;
  expect(await rowsOf(workbook(rows, parts))).toEqual([
    [1, 'Nom', '', '', '', '', ''],
    [2, 'Riz & thé\nvert', '2024-03-05 18:00', '1.9', '08:30', '', 'false'],
  ]);
});

test('an accent or a line ending may fall between two pieces of a long file', async () => {
  const rows = await rowsOf('é;12\r\n'.repeat(20_000));
  expect(rows.filter((row, index) => row.join() !== `${index + 1},é,12`)).toEqual([]);
  expect(rows).toHaveLength(20_000);
});

test.each([
  ['Macintosh', ['Caf\x8E', 'Cr\x8Fche', 'H\x99tel', '\x83cole', 'F\x90te', 'Salle \x88 manger']],
  ['MS-DOS', ['Caf\x82', 'L\x82a', 'Cr\x8Ache', 'Fran\x87ois', '\x90cole', 'F\x88te']],
])('a CSV saved for %s is refused at its first misread accent', async (_, names) => {
  for (const name of names)
    await expect(rowsOf(Buffer.from(`Nom;Tel\r${name};15`, 'latin1'))).rejects.toThrow(
      'Line 2 has wrong accents',
    );
});

test('the same signs are accepted where a language has them', async () => {
  const saved = Buffer.from(
    'Nom;Tel\n\x8Ei\x9Eek, \x8Akoda, MILO\x8A, V\xE9lib\x99, 5\x89, etc\x85et;15',
    'latin1',
  );
  expect((await rowsOf(saved))[1]).toEqual([2, 'Žižek, Škoda, MILOŠ, Vélib™, 5‰, etc…et', '15']);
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
  [
    'a quotation mark open for a megabyte',
    () => `a;b\n"c;d\n${'e;f\n'.repeat(300_000)}`,
    'Line 2 opens a quotation mark',
  ],
  ['a row of millions of cells', () => `a;b\n${';'.repeat(2e6)}`, 'too many cells'],
  [
    'an endless event',
    () => `BEGIN:VCALENDAR\nBEGIN:VEVENT\nUID:${'a'.repeat(1e6)}`,
    'line 2 holds more than a million',
  ],
  ['endless nesting', () => `{"features":${'['.repeat(1e6)}`, 'too many cells'],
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
