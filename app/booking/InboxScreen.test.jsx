import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { FlatList } from 'react-native';

import { classWeeksKey } from '../../hooks/classCache';
import { queryKeys } from '../../hooks/queryKeys';
import { createNotification, NOW } from '../../test/bookingFactories';
import { renderScreen } from '../../test/renderScreen';
import { InboxScreen } from './InboxScreen';

/** Serves `pages`, each an array of notifications, with the page index as the cursor. */
function renderInbox(...pages) {
  const routes = {
    'GET /me/notifications': ({ query }) => {
      const pageIndex = Number(query.cursor ?? 0);
      return {
        items: pages[pageIndex],
        nextCursor: pageIndex + 1 < pages.length ? String(pageIndex + 1) : null,
        unreadCount: pages.flat().filter(({ readAt }) => !readAt).length,
      };
    },
    'POST /me/notifications/read': ({ body }) => {
      for (const notification of pages.flat()) {
        if (body.notificationIds.includes(notification.id)) notification.readAt = NOW;
      }
    },
  };
  return renderScreen(InboxScreen, { now: NOW, routes });
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('marks the unread entries as read, once', async () => {
  const unreadNotification = createNotification();
  const { api } = await renderInbox([unreadNotification, createNotification({ readAt: NOW })]);

  await waitFor(() => expect(api.getRequests('GET /me/notifications')).toHaveLength(2));

  expect(api.getRequests('POST /me/notifications/read').map(({ body }) => body)).toEqual([
    { notificationIds: [unreadNotification.id] },
  ]);
});

it('marks the cached schedule stale after a new entry', async () => {
  const notification = createNotification({ readAt: NOW });
  const { queryClient } = await renderInbox([notification]);
  queryClient.setQueryData(classWeeksKey, []);

  notification.readAt = null;
  await act(() => queryClient.invalidateQueries({ queryKey: queryKeys.notifications }));

  await waitFor(() => expect(queryClient.getQueryState(classWeeksKey).isInvalidated).toBe(true));
});

it('keeps an entry highlighted after marking it as read', async () => {
  const { api, queryClient } = await renderInbox([createNotification()]);

  await waitFor(() =>
    expect([api.getRequests('GET /me/notifications').length, queryClient.isFetching()]).toEqual([2, 0]),
  );

  expect(screen.getByLabelText(/^New: You're in/)).toBeOnTheScreen();
});

it("opens an entry's class", async () => {
  const notification = createNotification({ readAt: NOW });
  const { navigation } = await renderInbox([notification]);

  await fireEventAsync.press(await screen.findByText("You're in"));

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'ClassDetail',
    params: { classId: notification.classId },
  });
});

it('loads the next page at the end of the list', async () => {
  await renderInbox(
    [createNotification({ readAt: NOW })],
    [createNotification({ title: 'Class moved', readAt: NOW })],
  );
  await screen.findByText("You're in");

  await fireEventAsync(screen.UNSAFE_getByType(FlatList), 'endReached');

  expect(await screen.findByText('Class moved')).toBeOnTheScreen();
});

it('says what an empty inbox is for', async () => {
  await renderInbox([]);

  expect(await screen.findByText('Nothing here yet')).toBeOnTheScreen();
});
