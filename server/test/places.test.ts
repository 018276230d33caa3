import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createPlace, OFFICE } from './support/fixtures.js';
import { useTestServer } from './support/test-server.js';

const server = useTestServer();
const buildContext = (placeId: string) => ({ id: randomUUID(), name: 'A', type: 'place', placeId });

test('a place syncs to its owner and to nobody else', async () => {
  const [owner, stranger] = [await server.createUser(), await server.createUser()];
  const { id } = await createPlace(owner);

  expect(await owner.getRecords('place')).toEqual([{ id, ...OFFICE, address: '' }]);
  expect(await stranger.getRecords('place')).toEqual([]);
});

test('an update changes only the given fields', async () => {
  const user = await server.createUser();
  const { id } = await createPlace(user);

  await user.patch(`/places/${id}`, { radiusM: 2000 });

  expect(await user.getRecords('place')).toEqual([{ id, ...OFFICE, radiusM: 2000, address: '' }]);
});

test.each([
  { radiusM: 49 },
  { radiusM: 2001 },
  { radiusM: 100.5 },
  { lat: 90.1 },
  { lng: -180.1 },
  { label: ' ' },
])('refuses a place with %j', async (fields) => {
  const user = await server.createUser();

  const response = await user.post('/places', { id: randomUUID(), ...OFFICE, ...fields });

  expect(response.status).toBe(400);
});

test("another user's place cannot be changed, deleted or given to a context", async () => {
  const [owner, stranger] = [await server.createUser(), await server.createUser()];
  const { id: placeId } = await createPlace(owner);
  const contextId = randomUUID();
  await stranger.post('/contexts', { id: contextId, name: 'Calls' });

  const responses = [
    await stranger.patch(`/places/${placeId}`, { label: 'Mine' }),
    await stranger.delete(`/places/${placeId}`),
    await stranger.post('/contexts', buildContext(placeId)),
    await stranger.patch(`/contexts/${contextId}`, { placeId }),
  ];

  expect(responses.map(({ status }) => status)).toEqual([404, 404, 404, 404]);
});

test('deleting a place keeps its context, without the place', async () => {
  const user = await server.createUser();
  const { id: placeId } = await createPlace(user);
  const context = buildContext(placeId);
  await user.post('/contexts', context);
  await user.pullChanges();

  await user.delete(`/places/${placeId}`);

  expect(await user.getRecords('place')).toEqual([]);
  expect(await user.getRecords('context')).toMatchObject([{ id: context.id, placeId: null }]);
});
