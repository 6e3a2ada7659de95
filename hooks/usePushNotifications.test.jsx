import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, waitFor } from '@testing-library/react-native';

import { createFakePushNotifications } from '../dev/fakes/pushNotifications';
import { createUuid } from '../test/factories';
import { createErrorResponse } from '../test/fakeApi';
import { renderScreen } from '../test/renderScreen';
import { usePushNotifications } from './usePushNotifications';

function PushSubscriber() {
  usePushNotifications();
  return null;
}

async function renderSubscriber({ permission = 'granted', routes, overrides } = {}) {
  const pushNotifications = {
    ...createFakePushNotifications({ keyValueStorage: AsyncStorage, platform: 'ios' }),
    ...overrides,
  };
  await pushNotifications.setPermission(permission);
  const context = await renderScreen(PushSubscriber, {
    services: { pushNotifications },
    routes: {
      'PUT /me/device': undefined,
      'DELETE /me/device': undefined,
      'POST /me/notifications/read': undefined,
      ...routes,
    },
  });
  async function waitForRequests(route, requestCount) {
    await waitFor(() =>
      expect([context.api.getRequests(route).length, context.queryClient.isFetching()]).toEqual([
        requestCount,
        0,
      ]),
    );
    return context.api.getRequests(route);
  }
  async function returnToForeground() {
    await act(async () => context.services.appLifecycle.setForeground(false));
    await act(async () => context.services.appLifecycle.setForeground(true));
  }
  return { ...context, pushNotifications, waitForRequests, returnToForeground };
}

it('registers the device token while permission is granted', async () => {
  const { pushNotifications, waitForRequests } = await renderSubscriber();

  const [request] = await waitForRequests('PUT /me/device', 1);

  expect(request.body).toEqual(await pushNotifications.getDeviceToken());
});

it('registers a changed token', async () => {
  const { pushNotifications, waitForRequests } = await renderSubscriber();
  await waitForRequests('PUT /me/device', 1);

  await act(() => pushNotifications.rotateDeviceToken());

  const [firstRequest, secondRequest] = await waitForRequests('PUT /me/device', 2);
  expect(secondRequest.body.token).not.toBe(firstRequest.body.token);
});

it("only removes the token when permission was withdrawn in the phone's settings", async () => {
  const { api, queryClient, pushNotifications, waitForRequests, returnToForeground } =
    await renderSubscriber();
  await waitForRequests('PUT /me/device', 1);

  await pushNotifications.setPermission('denied');
  await returnToForeground();

  await waitFor(() => expect(api.getRequests('DELETE /me/device')).not.toHaveLength(0));
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  expect(api.getRequests('PUT /me/device')).toHaveLength(1);
});

it('repeats a failed registration on the next foreground', async () => {
  const { waitForRequests, returnToForeground } = await renderSubscriber({
    routes: { 'PUT /me/device': createErrorResponse(400) },
  });
  await waitForRequests('PUT /me/device', 1);

  await returnToForeground();

  expect(await waitForRequests('PUT /me/device', 2)).toHaveLength(2);
});

it('opens the class of a tap that is delivered during the subscription', async () => {
  const classId = createUuid();
  const subscribeToTaps = jest
    .fn(() => () => {})
    .mockImplementationOnce((listener) => {
      listener({ classId });
      return () => {};
    });

  const { navigation } = await renderSubscriber({ overrides: { subscribeToTaps } });

  await waitFor(() =>
    expect(navigation.getCurrentRoute()).toMatchObject({ name: 'ClassDetail', params: { classId } }),
  );
});

it('marks a tapped notification as read', async () => {
  const notificationId = createUuid();
  const { pushNotifications, waitForRequests } = await renderSubscriber();

  act(() => pushNotifications.simulateTap({ notificationId, classId: createUuid() }));

  const [request] = await waitForRequests('POST /me/notifications/read', 1);
  expect(request.body).toEqual({ notificationIds: [notificationId] });
});
