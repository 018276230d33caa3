import { beforeAll, expect, test } from 'vitest';
import { seedAddresses } from '../dev/seed/addresses.js';
import type { Address } from '../src/addresses/addresses.schemas.js';
import { storeAddresses } from '../src/addresses/store-addresses.js';
import { buildTownAddress } from '../src/addresses/towns.js';
import { requireSuccess } from './support/api-client.js';
import { useTestServer } from './support/test-server.js';
import type { TestUser } from './support/test-user.js';

const server = useTestServer();
let user: TestUser;

beforeAll(async () => {
  await seedAddresses(server.db);
  const town = { countryCode: 'CA', latitude: 43, longitude: -81, population: 400_000 };
  await storeAddresses(server.db, [
    buildTownAddress({ ...town, geonameId: 1, name: 'London' }),
    buildTownAddress({ ...town, geonameId: 2, name: 'York', population: 1000 }),
    buildTownAddress({ ...town, geonameId: 3, name: 'Wien', alternateNames: ['VIE', 'Viena'] }),
    buildTownAddress({ ...town, geonameId: 4, name: 'Luanda', alternateNames: ['Loanda'] }),
    buildTownAddress({ ...town, geonameId: 5, name: 'Loano', population: 1000 }),
    buildTownAddress({ ...town, geonameId: 6, name: 'Viena', countryCode: 'BR', population: 1000 }),
  ]);
  user = await server.createUser();
});

async function searchLabels(text: string): Promise<string[]> {
  const { addresses } = await requireSuccess(
    user.post<{ addresses: Address[] }>('/address-searches', { text }),
  );
  return addresses.map(({ name, locality }) => `${name} | ${locality}`);
}

test.each([
  ['case', 'bArCeLoNa', 'Barcelona | Spain'],
  ['missing accents', 'sao paulo', 'São Paulo | Brazil'],
  ['added accents', 'Mádrid', 'Madrid | Spain'],
  ['an unfinished word', 'manch', 'Manchester | United Kingdom'],
  ['a missing letter', 'Barclona', 'Barcelona | Spain'],
  ['a wrong letter', 'Madrod', 'Madrid | Spain'],
  ['an extra letter', 'Parris', 'Paris | France'],
  ['swapped letters', '12 Bkaer Street', '12 Baker Street | London'],
  ['an abbreviation', '12 baker st.', '12 Baker Street | London'],
  ['another word order', 'madrid, calle alcala 7', '7 Calle de Alcalá | Madrid'],
  ['a pasted country', '12 Baker Street, London, UK', '12 Baker Street | London'],
  ['a country', 'London Canada', 'London | Canada'],
  ['a Spanish name', 'viena', 'Viena | Canada'],
  ['a Hebrew address', 'רחוב הרצל 12, תל־אביב', 'הרצל 12 | תל אביב'],
  ['Hebrew points', 'יְרוּשָׁלַיִם', 'ירושלים | Israel'],
  ['a Hebrew typo', 'ירושליים', 'ירושלים | Israel'],
  ['a Japanese address', '東京都渋谷区神南一丁目19', '神南一丁目19 | 東京都渋谷区'],
  ['Japanese block numbers', '渋谷区神南１－１９', '神南一丁目19 | 東京都渋谷区'],
  ['a Japanese typo', '東京都渋屋区神南1丁目19番', '神南一丁目19 | 東京都渋谷区'],
  ['a Japanese town', '京都', '京都 | Japan'],
  ['half-width katakana', 'ﾛﾝﾄﾞﾝ', 'ロンドン | United Kingdom'],
])('finds an address despite %s', async (_variation, text, expectedLabel) => {
  expect((await searchLabels(text))[0]).toBe(expectedLabel);
});

test('ranks towns by population, before streets', async () => {
  expect((await searchLabels('london')).slice(0, 3)).toEqual([
    'London | United Kingdom',
    'London | Canada',
    '1 Paul Street | London',
  ]);
});

test('ranks a whole name before a larger town that contains it', async () => {
  expect(await searchLabels('york')).toEqual(['York | Canada', 'New York City | United States']);
});

test('ranks a match in a town’s own name before one in a larger town’s alias', async () => {
  expect(await searchLabels('loan')).toEqual(['Loano | Canada', 'Loanda | Canada']);
});

test('ranks whole names by population, whether own or alias', async () => {
  expect(await searchLabels('viena')).toEqual(['Viena | Canada', 'Viena | Brazil']);
});

test('lists a street’s houses in numeric order', async () => {
  expect((await searchLabels('baker london')).slice(0, 2)).toEqual([
    '1 Baker Street | London',
    '2 Baker Street | London',
  ]);
});

test.each([
  ['a lone "street"', 'street'],
  ['the start of a lone "street"', 'stre'],
  ['an unknown word', 'qzxwvk'],
  ['punctuation', '???'],
  ['query syntax', "x') | !(y:* & \\"],
  ['a very long word', 'a'.repeat(200)],
  ['astral characters', '\u{20BB7}'.repeat(200)],
])('finds nothing for %s', async (_kind, text) => {
  expect(await searchLabels(text)).toEqual([]);
});

test('requires a session', async () => {
  expect((await server.client.post('/address-searches', { text: 'London' })).status).toBe(401);
});
