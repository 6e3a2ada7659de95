import { addDays } from 'date-fns';
import { expect, it } from 'vitest';
import { getSequelize } from '../../src/database/connection.js';
import { createScenario } from '../support/bookingScenario.js';
import { createTestClass } from '../support/factories.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

async function countQueries(client, path) {
  let queryCount = 0;
  getSequelize().addHook('beforeQuery', 'countQueries', () => {
    queryCount += 1;
  });
  await client.get(path).expect(200);
  getSequelize().removeHook('beforeQuery', 'countQueries');
  return queryCount;
}

it.each([
  ['the schedule', `/classes?from=${new Date().toISOString()}&to=${addDays(new Date(), 7).toISOString()}`],
  ['upcoming bookings', '/me/bookings'],
])('reads %s with as many queries for five classes as for one', async (description, path) => {
  const { studio, addBookedMembers } = await createScenario(server);
  const [{ client }] = await addBookedMembers(1);
  const expectedQueryCount = await countQueries(client, path);
  for (const name of ['Sprint', 'Endurance', 'Rhythm', 'Recovery']) {
    const { id: classId } = await createTestClass({ studio, name });
    await client.post('/bookings').send({ classId }).expect(201);
  }

  expect(await countQueries(client, path)).toBe(expectedQueryCount);
});
