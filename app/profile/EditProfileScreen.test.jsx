import { act, screen, waitFor } from '@testing-library/react-native';

import { createMember } from '../../test/factories';
import { createErrorResponse } from '../../test/fakeApi';
import { fillFields, pressButton } from '../../test/formSteps';
import { renderScreen } from '../../test/renderScreen';
import { EditProfileScreen } from './EditProfileScreen';

const member = createMember({ maxHr: null, estimatedMaxHr: 184 });

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function renderEditProfile(routes) {
  return renderScreen(EditProfileScreen, {
    member,
    routes: { 'PUT /me': ({ body }) => ({ ...member, ...body }), 'PUT /me/photo': member, ...routes },
  });
}

const waitForRoute = (navigation, name) =>
  waitFor(() => expect(navigation.getCurrentRoute().name).toBe(name));

it('saves the edited field and returns', async () => {
  const { api, navigation } = await renderEditProfile();
  await fillFields({ Weight: '72,5' });

  await pressButton('Save');

  await waitForRoute(navigation, 'Tabs');
  expect(api.getRequests('PUT /me')[0].body).toEqual({ weightKg: 72.5 });
});

it('blocks saving a weight outside the range', async () => {
  const { api } = await renderEditProfile();
  await fillFields({ Weight: '20' });

  await pressButton('Save');

  expect(await screen.findByText('Weight must be between 30 and 250 kg.')).toBeOnTheScreen();
  expect(api.getRequests('PUT /me')).toHaveLength(0);
});

it('keeps the edits after a failed save', async () => {
  await renderEditProfile({ 'PUT /me': createErrorResponse(500, { reason: 'Try again later.' }) });
  await fillFields({ Weight: '70' });

  await pressButton('Save');

  await screen.findByText('Try again later.');
  expect(screen.getByLabelText('Weight')).toHaveDisplayValue('70');
});

it('shows the estimated max heart rate', async () => {
  await renderEditProfile();

  expect(screen.getByText(/184 bpm, the estimate for your age/)).toBeOnTheScreen();
});

it('hides the estimate once the birth year is edited', async () => {
  await renderEditProfile();

  await fillFields({ 'Birth year': '1960' });

  expect(screen.queryByText(/184 bpm/)).toBeNull();
});

it('uploads a picked photo as JPEG on save', async () => {
  const { api, navigation } = await renderEditProfile();
  await pressButton('Add photo');

  await pressButton('Save');

  await waitForRoute(navigation, 'Tabs');
  expect(api.getRequests('PUT /me/photo')[0].headers.get('Content-Type')).toBe('image/jpeg');
});

it('leaves without a question when nothing is edited', async () => {
  const { navigation } = await renderEditProfile();

  await pressButton('Back');

  await waitForRoute(navigation, 'Tabs');
});

// Android's back button and the iOS swipe dispatch the same removal as the container's goBack.
it('asks before a system back action discards edits', async () => {
  const { navigation } = await renderEditProfile();
  await fillFields({ Weight: '70' });

  await act(async () => navigation.goBack());

  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
  expect(navigation.getCurrentRoute().name).toBe('Subject');
});

it('leaves once discarding a picked photo is confirmed', async () => {
  const { navigation } = await renderEditProfile();
  await pressButton('Add photo');
  await pressButton('Back');

  await pressButton('Discard');

  await waitForRoute(navigation, 'Tabs');
});
