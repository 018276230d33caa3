import { getDistanceM, getEnclosingArea } from './geography';

test.each([
  ['0.001° along a meridian', [51.5, 0], [51.501, 0], 111],
  ['London to Paris', [51.5074, -0.1278], [48.8566, 2.3522], 343_557],
  ['across the 180th meridian', [0, 179.9995], [0, -179.9995], 111],
  ['over the North Pole', [89.9995, 0], [89.9995, 180], 111],
  ['between longitudes at the South Pole', [-90, 10], [-90, -120], 0],
  ['to the antipode', [0, 0], [0, 180], 20_015_114],
] as const)('measures the distance %s', (_route, [lat, lng], [otherLat, otherLng], expectedM) => {
  expect(Math.round(getDistanceM({ lat, lng }, { lat: otherLat, lng: otherLng }))).toBe(expectedM);
});

test('encloses areas on both sides of the 180th meridian the short way round', () => {
  const area = getEnclosingArea([
    { lat: 0, lng: 179, radiusM: 100 },
    { lat: 0, lng: -177, radiusM: 100 },
  ]);

  expect(area).toEqual({ lat: 0, lng: -179, radiusM: expect.closeTo(222_490, 0) });
});
