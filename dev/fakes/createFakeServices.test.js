import { waitFor } from '@testing-library/react-native';

import { createFakeServices } from './createFakeServices';

it('keeps the token across a restart', async () => {
  await createFakeServices().tokenStorage.setToken('token-1');

  expect(await createFakeServices().tokenStorage.getToken()).toBe('token-1');
});

it('keeps a denied notification permission across a restart', async () => {
  const { pushNotifications } = createFakeServices();
  pushNotifications.setPromptResult('denied');
  await pushNotifications.requestPermission();

  expect(await createFakeServices().pushNotifications.requestPermission()).toBe('denied');
});

it('delivers a cold-start tap once after a restart', async () => {
  const tap = { notificationId: 'notification-1', classId: 'class-1' };
  await createFakeServices().pushNotifications.simulateColdStartTap(tap);
  const { pushNotifications } = createFakeServices();
  const listener = jest.fn();

  pushNotifications.subscribeToTaps(listener)();
  pushNotifications.subscribeToTaps(listener);

  await waitFor(() => expect(listener.mock.calls).toEqual([[tap]]));
});

it('picks a photo that starts with the JPEG signature', async () => {
  const { bytes } = await createFakeServices().photoPicker.pickPhoto();

  expect([...bytes.slice(0, 3)]).toEqual([0xff, 0xd8, 0xff]);
});
