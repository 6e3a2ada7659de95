import { subDays } from 'date-fns';
import { expect, it } from 'vitest';
import { createBookingJobs } from '../../src/jobs/bookingJobs.js';
import { Notification } from '../../src/models/index.js';
import { createScenario } from '../support/bookingScenario.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

/** Each entry's title is its age. */
async function createInbox(agesInDays) {
  const { classSession, addMember } = await createScenario(server);
  const { member, client } = await addMember();
  const notifications = await Notification.bulkCreate(
    agesInDays.map((ageInDays) => ({
      memberId: member.id,
      classId: classSession.id,
      kind: 'reminder',
      title: String(ageInDays),
      body: '',
      createdAt: subDays(new Date(), ageInDays),
    })),
  );
  return {
    ids: notifications.map(({ id }) => id),
    getPage: async (query) => (await client.get('/me/notifications').query(query).expect(200)).body,
    markRead: (notificationIds) =>
      client.post('/me/notifications/read').send({ notificationIds }).expect(204),
  };
}

it('pages newest first', async () => {
  const { getPage } = await createInbox([2, 1, 3]);

  const firstPage = await getPage({ limit: 2 });
  const secondPage = await getPage({ limit: 2, cursor: firstPage.nextCursor });

  expect(firstPage).toMatchObject({ items: [{ title: '1' }, { title: '2' }], unreadCount: 3 });
  expect(secondPage).toMatchObject({ items: [{ title: '3' }], nextCursor: null });
});

it('marks only the given entries as read', async () => {
  const { ids, getPage, markRead } = await createInbox([1, 2]);

  await markRead([ids[0]]);

  expect(await getPage()).toMatchObject({
    items: [{ readAt: expect.any(String) }, { readAt: null }],
    unreadCount: 1,
  });
});

it("leaves another member's entries unread", async () => {
  const { ids, getPage } = await createInbox([1]);

  await (await createInbox([])).markRead(ids);

  expect((await getPage()).unreadCount).toBe(1);
});

it('keeps an entry for 90 days', async () => {
  const { getPage } = await createInbox([89, 91]);

  await createBookingJobs({}).tasks.deleteExpiredNotifications();

  expect((await getPage()).items).toMatchObject([{ title: '89' }]);
});
