import { createTestPlace } from '../../../test/records';
import type { PositionFix } from './deviceData';
import { METERS_PER_DEGREE } from './geography';
import { matchPlaces } from './matchPlaces';

const NOW = Date.parse('2027-03-10T09:00:00Z');
const OFFICE = createTestPlace({ id: 'office', lat: 0, lng: 0, radiusM: 100 });

function buildFix(distanceM: number, accuracyM = 0, ageMs = 0): PositionFix {
  return { lat: distanceM / METERS_PER_DEGREE, lng: 0, accuracyM, timestamp: NOW - ageMs };
}

test.each([
  ['just inside the radius', buildFix(99.99), ['office']],
  ['just outside the radius', buildFix(100.01), []],
  ['outside by less than half its accuracy', buildFix(119, 40), ['office']],
  ['outside by more than half its accuracy', buildFix(121, 40), []],
  ['at the center but too coarse', buildFix(0, 1500), []],
  ['marked invalid', buildFix(0, -1), []],
  ['five minutes old', buildFix(0, 10, 300_000), ['office']],
  ['older than five minutes', buildFix(0, 10, 300_001), []],
])('a fix %s matches the expected places', (_description, fix, expectedIds) => {
  expect(matchPlaces([OFFICE], fix, NOW, [])).toEqual(expectedIds);
});

test('a fix that jitters around the edge enters once and leaves once', () => {
  let placeIds: string[] = [];

  const states = [120, 95, 115, 98, 135, 145, 115].map((distanceM) => {
    placeIds = matchPlaces([OFFICE], buildFix(distanceM, 10), NOW, placeIds);
    return placeIds.length;
  });

  expect(states).toEqual([0, 1, 1, 1, 1, 0, 0]);
});

test.each([
  ['across the 180th meridian', { lat: -16.8, lng: 179.9997 }, { lat: -16.8, lng: -179.9997 }],
  ['across the pole', { lat: 89.9997, lng: 0 }, { lat: 89.9997, lng: 180 }],
])('matches a place %s', (_description, center, position) => {
  const fix = { ...buildFix(0), ...position };

  expect(matchPlaces([{ ...OFFICE, ...center }], fix, NOW, [])).toEqual(['office']);
});

test('orders overlapping places by distance', () => {
  const campus = createTestPlace({ id: 'campus', lat: 0.005, lng: 0, radiusM: 2000 });

  expect(matchPlaces([campus, OFFICE], buildFix(10), NOW, [])).toEqual(['office', 'campus']);
});
