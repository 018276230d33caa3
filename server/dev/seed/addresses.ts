import { storeAddresses } from '../../src/addresses/store-addresses.js';
import { buildStreetAddress } from '../../src/addresses/street-address.js';
import { buildTownAddress } from '../../src/addresses/towns.js';
import type { Database } from '../../src/database/database.js';

/** From GeoNames (CC BY 4.0): id, name, country, latitude, longitude, population, other names. */
const TOWNS: [number, string, string, number, number, number, string[]][] = [
  [2643743, 'London', 'GB', 51.50853, -0.12574, 8961989, ['לונדון', 'ロンドン']],
  [2653941, 'Cambridge', 'GB', 52.2, 0.11667, 145674, ['ケンブリッジ']],
  [2640729, 'Oxford', 'GB', 51.75222, -1.25596, 162100, ['אוקספורד', 'オックスフォード']],
  [2650225, 'Edinburgh', 'GB', 55.95206, -3.19648, 506520, ['אדינבורו', 'エディンバラ']],
  [2643123, 'Manchester', 'GB', 53.48095, -2.23743, 395515, ['מנצ׳סטר', 'マンチェスター']],
  [293397, 'Tel Aviv', 'IL', 32.08088, 34.78057, 432892, ['תל אביב', 'テルアビブ']],
  [281184, 'Jerusalem', 'IL', 31.76904, 35.21633, 971800, ['ירושלים', 'エルサレム']],
  [294801, 'Haifa', 'IL', 32.81841, 34.9885, 285316, ['חיפה', 'ハイファ']],
  [1850147, 'Tokyo', 'JP', 35.6895, 139.69171, 8336599, ['טוקיו', '東京']],
  [1857910, 'Kyoto', 'JP', 35.02107, 135.75385, 1463723, ['קיוטו', '京都']],
  [1853909, 'Osaka', 'JP', 34.69374, 135.50218, 2753862, ['אוסקה', '大阪']],
  [3117735, 'Madrid', 'ES', 40.4165, -3.70256, 3255944, ['מדריד', 'マドリード']],
  [3128760, 'Barcelona', 'ES', 41.38879, 2.15899, 1620343, ['ברצלונה', 'バルセロナ']],
  [2514256, 'Málaga', 'ES', 36.72016, -4.42034, 578460, ['מלאגה', 'マラガ']],
  [3530597, 'Mexico City', 'MX', 19.42847, -99.12766, 12294193, ['מקסיקו סיטי', 'メキシコシティ']],
  [3448439, 'São Paulo', 'BR', -23.5475, -46.63611, 12400232, ['סאו פאולו', 'サンパウロ']],
  [5128581, 'New York City', 'US', 40.71427, -74.00597, 8804190, ['ניו יורק', 'ニューヨーク']],
  [
    5391959,
    'San Francisco',
    'US',
    37.77493,
    -122.41942,
    864816,
    ['סן פרנסיסקו', 'サンフランシスコ'],
  ],
  [2988507, 'Paris', 'FR', 48.85341, 2.3488, 2138551, ['פריז', 'パリ']],
  [2950159, 'Berlin', 'DE', 52.52437, 13.41053, 3426354, ['ברלין', 'ベルリン']],
  [2657896, 'Zürich', 'CH', 47.36667, 8.55, 341730, ['ציריך', 'チューリッヒ']],
  [2147714, 'Sydney', 'AU', -33.86785, 151.20732, 5231147, ['סידני', 'シドニー']],
];

/** Street, city, region, latitude and longitude. The positions are approximate. */
const STREETS: [string, string, string, number, number][] = [
  ['Paul Street', 'London', '', 51.5216, -0.0853],
  ['Baker Street', 'London', '', 51.5175, -0.1555],
  ['Calle de Alcalá', 'Madrid', '', 40.4172, -3.7018],
  ['הרצל', 'תל אביב', '', 32.0636, 34.7699],
  ['神南一丁目', '渋谷区', '東京都', 35.6617, 139.6999],
];
const HOUSE_COUNT = 30;
const HOUSE_SPACING_DEGREES = 0.00005;

/** Stores a few towns and streets, since importing all towns takes longer than a start-up may. */
export async function seedAddresses(db: Database): Promise<void> {
  const towns = TOWNS.map(
    ([geonameId, name, countryCode, latitude, longitude, population, alternateNames]) =>
      buildTownAddress({
        geonameId,
        name,
        countryCode,
        latitude,
        longitude,
        population,
        alternateNames,
      }),
  );
  const houses = STREETS.flatMap(([street, city, region, lat, lng]) =>
    Array.from({ length: HOUSE_COUNT }, (_, index) =>
      buildStreetAddress({
        number: String(index + 1),
        street,
        city,
        region,
        district: '',
        postcode: '',
        lat: lat + index * HOUSE_SPACING_DEGREES,
        lng,
      }),
    ),
  );
  await storeAddresses(db, [...towns, ...houses]);
}
