import { fireEventAsync, renderAsync, screen, waitFor } from '@testing-library/react-native';

import { createMember, createStudio } from '../../test/factories';
import { createErrorResponse } from '../../test/fakeApi';
import { fillFields, pressButton } from '../../test/formSteps';
import { createTestServices, startDependencies } from '../../test/startDependencies';
import { App } from '../App';

const newMember = createMember({ homeStudio: null, birthYear: null });
const studio = createStudio({ name: 'Vélo Atelier', city: 'Montréal' });
const joinedMember = createMember({ id: newMember.id, homeStudio: studio, birthYear: null });

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

// These screens end by changing the root navigator's group, so the tests render the whole app.
async function launchStudioPicker(routes) {
  await startDependencies({ member: newMember });
  const { api, services } = createTestServices({
    routes: {
      'GET /me': newMember,
      'GET /studios': { items: [createStudio(), studio] },
      'POST /me/studio': joinedMember,
      'PUT /me': ({ body }) => ({ ...joinedMember, ...body }),
      ...routes,
    },
  });
  await renderAsync(<App services={services} />);
  await screen.findByText('Find your studio');
  return { api, services };
}

async function submitJoinCode() {
  await fillFields({ 'Join code': 'ab1-2cd' });
  await pressButton('Join studio');
}

describe('Studio Picker', () => {
  it('joins by code alone when the studio list fails to load', async () => {
    await launchStudioPicker({ 'GET /studios': createErrorResponse(500) });

    await submitJoinCode();

    expect(await screen.findByText('You joined Vélo Atelier')).toBeOnTheScreen();
  });

  it("asks for the selected studio's code", async () => {
    const { api } = await launchStudioPicker();
    await fillFields({ 'Search studios': 'montreal' });
    await pressButton('Vélo Atelier, Montréal');

    await submitJoinCode();

    await screen.findByText('Make it yours');
    expect(api.getRequests('POST /me/studio')[0].body).toEqual({ joinCode: 'AB12CD', studioId: studio.id });
  });

  describe('when the directory leaves a studio out', () => {
    const listFirstPageOrMatches = ({ query: { q } }) => ({
      items: q ? [studio].filter(({ name }) => name.toLowerCase().includes(q)) : [createStudio()],
    });

    it.each(['atelier', 'atelyer', 'etelier'])('finds it by "%s"', async (searchText) => {
      await launchStudioPicker({ 'GET /studios': listFirstPageOrMatches });

      await fillFields({ 'Search studios': searchText });

      expect(await screen.findByText('Vélo Atelier')).toBeOnTheScreen();
    });

    it('reports no match only after the server has none', async () => {
      await launchStudioPicker({ 'GET /studios': listFirstPageOrMatches });

      await fillFields({ 'Search studios': 'zzzz' });

      expect(screen.queryByText('No studios found')).toBeNull();
      expect(await screen.findByText('No studios found')).toBeOnTheScreen();
    });

    it('offers a retry when the search fails', async () => {
      await launchStudioPicker({
        'GET /studios': ({ query }) => (query.q ? createErrorResponse(400) : { items: [createStudio()] }),
      });

      await fillFields({ 'Search studios': 'atelier' });

      expect(await screen.findByText('Try again')).toBeOnTheScreen();
    });
  });

  it('signs out from the account menu', async () => {
    await launchStudioPicker();
    await pressButton('Account');

    await pressButton('Sign out');

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });

  it('signs out after the account is deleted', async () => {
    const { services } = await launchStudioPicker({ 'POST /me/deletion': newMember });
    await pressButton('Account');
    await pressButton('Delete account');
    await screen.findByText('Delete your account?');

    await pressButton('Delete account');

    await screen.findByText('Account deleted');
    expect(await services.tokenStorage.getToken()).toBeNull();
  });
});

describe('First Run', () => {
  it('saves the units and the birth year', async () => {
    const { api } = await launchStudioPicker();
    await submitJoinCode();
    await fireEventAsync.press(await screen.findByRole('radio', { name: 'Imperial' }));
    await fillFields({ 'Birth year': '1990' });

    await pressButton('Continue');

    await waitFor(() => expect(screen.getByRole('tab', { name: 'Schedule' })).toBeSelected());
    expect(api.getRequests('PUT /me')[0].body).toEqual({ units: 'imperial', birthYear: 1990 });
  });

  it('opens Schedule when it is skipped', async () => {
    await launchStudioPicker();
    await submitJoinCode();

    await pressButton('Skip');

    expect(await screen.findByRole('tab', { name: 'Schedule' })).toBeSelected();
  });
});
