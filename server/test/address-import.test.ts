import { Readable } from 'node:stream';
import { beforeEach, expect, test } from 'vitest';
import { readOpenAddresses, type RejectedRow } from '../src/addresses/read-open-addresses.js';
import { storeAddresses } from '../src/addresses/store-addresses.js';
import { readTowns } from '../src/addresses/towns.js';
import { addresses, addressWords } from '../src/database/schema/index.js';
import { useTestServer } from './support/test-server.js';

const server = useTestServer();
/** Small and odd, so that chunks end inside characters and line endings. */
const CHUNK_SIZE = 7;
const HEADER = 'LON,LAT,NUMBER,STREET,UNIT,CITY,DISTRICT,REGION,POSTCODE,ID,HASH';
const MAIN_STREET = '-89.65,39.78,12,Main St,,Springfield,,IL,62701,,a1';
const MAIN_STREET_ROW = {
  name: '12 Main St',
  locality: 'Springfield, IL 62701',
  lat: 39.78,
  lng: -89.65,
};

beforeEach(async () => {
  await server.db.execute('truncate addresses, address_words');
});

async function importCsv(content: string | Buffer) {
  const rejectedRows: RejectedRow[] = [];
  const bytes = Buffer.from(content);
  const chunks = Readable.from(
    Array.from({ length: Math.ceil(bytes.length / CHUNK_SIZE) }, (_, index) =>
      bytes.subarray(index * CHUNK_SIZE, (index + 1) * CHUNK_SIZE),
    ),
  );
  const rows = readOpenAddresses(chunks, (row) => rejectedRows.push(row));
  return { ...(await storeAddresses(server.db, rows)), rejectedRows };
}

function getStoredRows() {
  const { name, locality, lat, lng } = addresses;
  return server.db.select({ name, locality, lat, lng }).from(addresses);
}

test.each([
  ['a byte order mark', `\uFEFF${HEADER}\n${MAIN_STREET}\n`],
  [
    'a typographic minus and full-width digits',
    `${HEADER}\n${MAIN_STREET.replace('-89', '−８９')}`,
  ],
  ['CRLF', `${HEADER}\r\n${MAIN_STREET}\r\n`],
  ['tabs', `${HEADER}\n${MAIN_STREET}`.replaceAll(',', '\t')],
  [
    'semicolons and decimal commas',
    `${HEADER}\n${MAIN_STREET}`.replaceAll(',', ';').replaceAll('.', ','),
  ],
  ['a separator declaration', `sep=,\n${HEADER}\n${MAIN_STREET}`],
  ['a title above the header', `Addresses,,,,,,,,,,\n${HEADER}\n${MAIN_STREET}`],
  ['blank rows', `\n${HEADER}\n\n,,,,,,,,,,\n  \n${MAIN_STREET}\n\n`],
  ['a lower-case header', `${HEADER.toLowerCase()}\n${MAIN_STREET}`],
  ['padded fields', `${HEADER}\n${MAIN_STREET}`.replaceAll(',', ' , ')],
  [
    'other columns in another order',
    'Street,Postcode,Region,City,Number,Lat,Lon\nMain St,62701,IL,Springfield,12,39.78,-89.65',
  ],
])('imports a file with %s', async (_variation, content) => {
  const { rejectedRows } = await importCsv(content);

  expect(rejectedRows).toEqual([]);
  expect(await getStoredRows()).toEqual([MAIN_STREET_ROW]);
});

test.each([
  ['a quoted comma', '"King, Jr. Way"', '5 King, Jr. Way'],
  ['a quotation mark in a Hebrew abbreviation', 'רמב"ם', 'רמב"ם 5'],
])('keeps %s', async (_variation, street, expectedName) => {
  await importCsv(`LON,LAT,NUMBER,STREET\n1,2,5,${street}\n`);

  expect(await getStoredRows()).toMatchObject([{ name: expectedName }]);
});

test('only the header’s delimiter separates fields', async () => {
  await importCsv('"LON";"LAT";"NUMBER";"STREET"\n1;2;5;Alcalá, bajo\n');

  expect(await getStoredRows()).toMatchObject([{ name: '5 Alcalá, bajo' }]);
});

test('reports rejected rows by line number and imports the others', async () => {
  const lines = [
    'LON,LAT,NUMBER,STREET',
    '',
    '1,91,5,A St',
    ',2,5,A St',
    '1,2,5,',
    '1,2,5',
    '1,2,5,A St',
  ];

  expect(await importCsv(lines.join('\r\n'))).toEqual({
    addedCount: 1,
    duplicateCount: 0,
    rejectedRows: [
      { lineNumber: 3, reason: 'LAT "91" is not a number from -90 to 90' },
      { lineNumber: 4, reason: 'LON "" is not a number from -180 to 180' },
      { lineNumber: 5, reason: 'STREET is empty' },
      { lineNumber: 6, reason: 'has 3 fields, but the header has 4' },
    ],
  });
});

test('a second run adds no duplicates', async () => {
  await importCsv(`${HEADER}\n${MAIN_STREET}`);

  const result = await importCsv(`${HEADER}\n${MAIN_STREET}`);

  expect(result).toMatchObject({ addedCount: 0, duplicateCount: 1 });
  expect(await getStoredRows()).toEqual([MAIN_STREET_ROW]);
});

test('a failure after a stored batch changes nothing', async () => {
  const lines = Array.from({ length: 12_000 }, (_, index) => `1,2,${index},Long Road`);

  const result = importCsv(['LON,LAT,NUMBER,STREET', ...lines, '1,2,3,"Unclosed'].join('\n'));

  await expect(result).rejects.toThrow(/Quote Not Closed.*line 12002/);
  expect(await getStoredRows()).toEqual([]);
  expect(await server.db.select().from(addressWords)).toEqual([]);
});

test.each([
  ['no LAT column', 'LON,NUMBER,STREET\n1,5,A St', 'has no column LAT'],
  ['no content', '', 'The file has no header with LON, LAT, NUMBER, STREET.'],
  ['only a header', HEADER, 'The file has no valid address.'],
  ['Latin-1 text', Buffer.from('LON,LAT,NUMBER,STREET\n1,2,5,Alcalá\n', 'latin1'), 'not UTF-8'],
])('refuses a file with %s', async (_fault, content, expectedMessage) => {
  await expect(importCsv(content)).rejects.toThrow(expectedMessage);
});

test('reads every town of the GeoNames package', { timeout: 120_000 }, async () => {
  let townCount = 0;
  let telAviv;
  for await (const town of readTowns()) {
    townCount += 1;
    if (town.key === 'geonames 293397') telAviv = town;
  }

  expect(townCount).toBe(135_233);
  expect(telAviv).toMatchObject({ name: 'Tel Aviv', locality: 'Israel', lat: 32.08088 });
  expect(telAviv?.aliases).toEqual(expect.arrayContaining(['תל אביב', 'テルアビブ']));
});
