import { fireEventAsync, screen } from '@testing-library/react-native';

import { createStudio, createUuid } from '../../test/factories';
import { renderScreen } from '../../test/renderScreen';
import { createStandings } from '../../test/resultFactories';
import { StudioScreen } from './StudioScreen';

jest.useFakeTimers();

function renderStudio(entries) {
  const studio = createStudio();
  const instructor = { id: createUuid(), studioId: studio.id, name: 'Maya Chen', photoUrl: null };
  const instructors = [{ instructor, upcomingClassCount: 6, rideCount: 1 }];
  const community = { studio, instructors, month: '2027-01', riderCount: entries.length, entries };
  return renderScreen(StudioScreen, { routes: { 'GET /me/studio': community } });
}

it.each([
  [4, '10 kJ behind 3rd'],
  [1, 'Top of 12 riders'],
])('describes rank %p as "%s"', async (ownRank, expectedText) => {
  await renderStudio(createStandings({ riderCount: 12, ownRank }));

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('expands the leaderboard', async () => {
  await renderStudio(createStandings({ riderCount: 12 }));

  await fireEventAsync.press(await screen.findByRole('button', { name: 'Show more riders' }));

  expect(screen.getByText('Rider 12')).toBeOnTheScreen();
});

it("shows each instructor's classes and shared rides", async () => {
  await renderStudio([]);

  expect(await screen.findByText(/6 classes in the next 7 days\s1 ride together/)).toBeOnTheScreen();
});

it('leads to the schedule while nobody has ridden', async () => {
  const { navigation } = await renderStudio([]);

  await fireEventAsync.press(await screen.findByRole('button', { name: /^Nobody has ridden yet/ }));

  expect(navigation.getCurrentRoute().params).toEqual({ screen: 'Schedule' });
});
