import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { REQUEST_TIMEOUT_MS } from '../../api/sendRequest';
import { createMember } from '../../test/factories';
import { createErrorResponse } from '../../test/fakeApi';
import { fillFields, pressButton } from '../../test/formSteps';
import { renderScreen } from '../../test/renderScreen';
import { CreateAccountScreen } from './CreateAccountScreen';
import { ForgotPasswordScreen } from './ForgotPasswordScreen';
import { SignInScreen } from './SignInScreen';

const session = { token: 'new-token', member: createMember() };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('SignInScreen', () => {
  async function submitSignIn(loginResult) {
    const context = await renderScreen(SignInScreen, {
      member: null,
      routes: { 'POST /auth/login': loginResult },
    });
    await fillFields({ Email: 'maya@example.com ', Password: 'my password' });
    await pressButton('Sign in');
    return context;
  }

  const neverRespond = () => new Promise(() => {});

  it('stores the session token', async () => {
    const { services } = await submitSignIn(session);

    await waitFor(async () => expect(await services.tokenStorage.getToken()).toBe('new-token'));
  });

  it.each([
    [401, 'invalid_credentials', 'Email or password is incorrect.'],
    [429, 'rate_limited', 'Too many attempts. Try again in 5 minutes.'],
  ])("shows the server's reason for status %d", async (status, code, reason) => {
    await submitSignIn(createErrorResponse(status, { code, reason }));

    expect(await screen.findByText(reason)).toBeOnTheScreen();
  });

  it('offers a retry and keeps the typed values after the timeout', async () => {
    await submitSignIn(neverRespond);

    await act(() => jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS));

    expect(screen.getByText(/taking too long to answer. Try again/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Password')).toHaveDisplayValue('my password');
  });

  it('offers a retry when the server is unreachable', async () => {
    await submitSignIn(() => Promise.reject(new Error('Connection refused')));

    expect(await screen.findByText(/couldn't reach Pedalume/)).toBeOnTheScreen();
  });

  it('ignores the return key while a request is pending', async () => {
    const { api } = await submitSignIn(neverRespond);

    await fireEventAsync(screen.getByLabelText('Password'), 'submitEditing');
    await act(() => jest.advanceTimersByTimeAsync(100));

    expect(api.getRequests('POST /auth/login')).toHaveLength(1);
  });
});

describe('CreateAccountScreen', () => {
  async function renderFilledForm(registerResult) {
    const context = await renderScreen(CreateAccountScreen, {
      member: null,
      params: { email: 'maya@example.com' },
      routes: { 'POST /auth/register': registerResult },
    });
    await fillFields({ 'Full name': 'Maya Okafor ', 'Display name': 'Maya 🚴', Password: 'my password' });
    return context;
  }

  it('registers with the trimmed values and the email typed on Sign-in', async () => {
    const { api, sessionStore } = await renderFilledForm(session);

    await pressButton('Create account');

    await waitFor(() => expect(sessionStore.getState().status).toBe('signedIn'));
    expect(api.getRequests('POST /auth/register')[0].body).toEqual({
      fullName: 'Maya Okafor',
      displayName: 'Maya 🚴',
      email: 'maya@example.com',
      password: 'my password',
    });
  });

  it("shows the server's field error on its field", async () => {
    const fieldErrors = { email: 'An account with this email already exists.' };
    await renderFilledForm(createErrorResponse(409, { fieldErrors }));

    await pressButton('Create account');

    expect(await screen.findByHintText(fieldErrors.email)).toBe(screen.getByLabelText('Email'));
  });
});

describe('ForgotPasswordScreen', () => {
  it('confirms without revealing whether the account exists', async () => {
    await renderScreen(ForgotPasswordScreen, { member: null, routes: { 'POST /auth/forgot': undefined } });
    await fillFields({ Email: 'maya@example.com' });

    await pressButton('Send reset link');

    expect(await screen.findByText(/If maya@example.com has an account/)).toBeOnTheScreen();
  });
});
