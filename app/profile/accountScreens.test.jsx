import { screen, waitFor } from '@testing-library/react-native';
import Constants from 'expo-constants';

import createAppConfig from '../../app.config';
import { queryKeys } from '../../hooks/queryKeys';
import { createMember, createStudio } from '../../test/factories';
import { createErrorResponse } from '../../test/fakeApi';
import { fillFields, pressButton } from '../../test/formSteps';
import { renderScreen } from '../../test/renderScreen';
import { ChangePasswordScreen } from './ChangePasswordScreen';
import { ChangeStudioScreen } from './ChangeStudioScreen';
import { PrivacyPolicyScreen } from './PrivacyPolicyScreen';

jest.mock('expo-constants', () => ({ __esModule: true, default: {} }));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('ChangePasswordScreen', () => {
  async function submitPasswords(result) {
    const context = await renderScreen(ChangePasswordScreen, { routes: { 'PUT /me/password': result } });
    await fillFields({ 'Current password': 'old password', 'New password': 'new password' });
    await pressButton('Save password');
    return context;
  }

  it('returns after the change', async () => {
    const { navigation } = await submitPasswords(undefined);

    await waitFor(() => expect(navigation.getCurrentRoute().name).toBe('Tabs'));
  });

  it('shows a wrong current password on its field', async () => {
    const fieldErrors = { currentPassword: 'Your current password is incorrect.' };

    await submitPasswords(createErrorResponse(400, { fieldErrors }));

    expect(await screen.findByHintText(fieldErrors.currentPassword)).toBe(
      screen.getByLabelText('Current password'),
    );
  });
});

describe('ChangeStudioScreen', () => {
  const member = createMember();

  async function openConfirmation(bookingsResult) {
    const context = await renderScreen(ChangeStudioScreen, {
      member,
      routes: {
        'GET /studios': { items: [member.homeStudio] },
        'GET /me/bookings': bookingsResult,
        'POST /me/studio': createMember({
          id: member.id,
          homeStudio: createStudio({ name: 'Harbour Spin' }),
        }),
      },
    });
    await fillFields({ 'Join code': 'AB12CD' });
    await pressButton('Join studio');
    return context;
  }

  it('sends nothing before the confirmation', async () => {
    const { api } = await openConfirmation({ items: [] });

    await screen.findByText(/no upcoming bookings to lose/);

    expect(api.getRequests('POST /me/studio')).toHaveLength(0);
  });

  it('offers no confirmation while the bookings are unknown', async () => {
    await openConfirmation(createErrorResponse(500));

    await screen.findByRole('button', { name: 'Try again' });

    expect(screen.queryByRole('button', { name: 'Change studio' })).toBeNull();
  });

  it("discards the previous studio's cached classes", async () => {
    const { queryClient } = await openConfirmation({ items: [] });
    queryClient.setQueryData(queryKeys.classes, ['previous class']);

    await pressButton('Change studio');

    await screen.findByText('Harbour Spin is your home studio');
    expect(queryClient.getQueryData(queryKeys.classes)).toBeUndefined();
  });
});

describe('PrivacyPolicyScreen', () => {
  it('shows the policy of the app config while signed out', async () => {
    Constants.expoConfig = createAppConfig();

    await renderScreen(PrivacyPolicyScreen, { member: null });

    expect(screen.getByRole('heading', { name: 'What Pedalume stores' })).toBeOnTheScreen();
  });
});
