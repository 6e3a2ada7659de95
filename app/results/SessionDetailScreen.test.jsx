import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { resultListKey } from '../../hooks/useHistory';
import { layOutChart, scrubChart } from '../../test/chartGestures';
import { createMember } from '../../test/factories';
import { createErrorResponse } from '../../test/fakeApi';
import { renderScreen } from '../../test/renderScreen';
import {
  createMilestone,
  createReferenceRide,
  createResult,
  createResultDetail,
  createStandings,
  HISTORY_NOW,
} from '../../test/resultFactories';
import { SessionDetailScreen } from './SessionDetailScreen';

jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: jest.fn(),
}));

jest.useFakeTimers();

const NO_HEART_RATE = { avgHr: null, maxHr: null, zoneSeconds: [0, 0, 0, 0, 0] };
const press = (role, name) => fireEventAsync.press(screen.getByRole(role, { name }));

async function renderDetail(overrides, { celebrate, member = createMember(), routes } = {}) {
  const detail = createResultDetail(overrides);
  const context = await renderScreen(SessionDetailScreen, {
    now: HISTORY_NOW,
    member,
    params: { resultId: detail.id, celebrate },
    routes: {
      'GET /results/:id': detail,
      'GET /classes/:id/leaderboard': { items: createStandings({ riderCount: 12, ownRank: 9 }) },
      ...routes,
    },
  });
  await screen.findByText('Rider 1');
  return context;
}

beforeEach(() => useReducedMotion.mockReturnValue(false));

it('shows the rank out of the riders', async () => {
  await renderDetail();

  expect(screen.getAllByText(/^(3rd|of 24 riders)$/)).toHaveLength(2);
});

it("shows distance in the member's units", async () => {
  await renderDetail({}, { member: createMember({ units: 'imperial' }) });

  expect(screen.getByLabelText('Distance: 14.0 mi')).toBeOnTheScreen();
});

it('shows each best effort, or that the ride has none of that length', async () => {
  await renderDetail();

  expect(screen.getAllByLabelText(/^(5 sec: 310 W|1 min: 280 W|5 min: 241 W|20 min: no data)$/)).toHaveLength(
    4,
  );
});

it('reports no reading when a gap is scrubbed', async () => {
  const powerW = Array(2700).fill(177).fill(null, 1000, 1700);
  await renderDetail({ ...NO_HEART_RATE, series: { powerW, hr: powerW.map(() => null) } });
  await layOutChart();

  await scrubChart(0.5);

  expect(screen.getByText('22:30 · No reading')).toBeOnTheScreen();
});

it('prompts a member without zones to add a birth year or max HR', async () => {
  const member = createMember({ zoneThresholds: null });
  const { navigation } = await renderDetail(
    { zoneSeconds: [0, 0, 0, 0, 0], zoneThresholds: null },
    { member },
  );

  await press('button', 'Add birth year or max HR');

  expect(navigation.getCurrentRoute().name).toBe('EditProfile');
});

it('explains a ride without bike data', async () => {
  await renderDetail({ ...NO_HEART_RATE, rank: null, energy: 0, avgPowerW: null, maxPowerW: null });

  expect(screen.getByText(/^Your bike sent no data/)).toBeOnTheScreen();
});

it('opens the ride that it is compared with', async () => {
  const comparison = createReferenceRide();
  const { navigation } = await renderDetail({ isPersonalBest: true, comparison });

  await press('button', 'Summit Push, 3 Nov 2026 · 45 min');

  expect(navigation.getCurrentRoute().params).toEqual({ resultId: comparison.resultId });
});

it("collapses the leaderboard to the top five and the member's row", async () => {
  await renderDetail();

  expect(screen.getAllByText(/^Rider \d+$/).map(({ props }) => props.children)).toEqual(
    [1, 2, 3, 4, 5, 9].map((rank) => `Rider ${rank}`),
  );
});

it('leaves the ride included when the exclusion fails', async () => {
  await renderDetail(
    {},
    { routes: { 'PUT /results/:id': createErrorResponse(409, { reason: 'Not now.' }) } },
  );

  await press('switch', 'Exclude from personal bests');

  await screen.findByText('Not now.');
  await waitFor(() =>
    expect(screen.getByRole('switch', { name: 'Exclude from personal bests' })).not.toBeChecked(),
  );
});

describe('while only the cached totals are known', () => {
  async function renderCachedResult({ celebrate }) {
    const result = createResult();
    const { queryClient, navigation } = await renderScreen(SessionDetailScreen, {
      now: HISTORY_NOW,
      params: { resultId: result.id },
      routes: { 'GET /results/:id': () => new Promise(() => {}) },
    });
    queryClient.setQueryData(resultListKey, {
      pages: [{ items: [result], nextCursor: null }],
      pageParams: [null],
    });
    await act(async () => navigation.setParams({ celebrate }));
  }

  it('withholds the zones, which the power card would move', async () => {
    await renderCachedResult({ celebrate: false });

    expect(screen.getByLabelText('Loading the charts')).toBeOnTheScreen();
    expect(screen.queryByText('Heart rate zones')).toBeNull();
  });

  it('withholds the totals, which a celebration would move', async () => {
    await renderCachedResult({ celebrate: true });

    expect(screen.getByLabelText('Loading your ride')).toBeOnTheScreen();
  });
});

describe('celebration', () => {
  const bestRide = { milestones: [createMilestone({ kind: 'pb', classType: 'Climb', threshold: 479 })] };
  const queryConfetti = () => screen.queryByTestId('confetti', { includeHiddenElements: true });

  it('throws confetti for a personal best', async () => {
    await renderDetail(bestRide, { celebrate: true });

    expect(queryConfetti()).not.toBeNull();
  });

  it('congratulates without confetti under reduced motion', async () => {
    useReducedMotion.mockReturnValue(true);

    await renderDetail(bestRide, { celebrate: true });

    expect(screen.getByText('Your best yet!')).toBeOnTheScreen();
    expect(queryConfetti()).toBeNull();
  });

  it.each([
    ['a ride opened from History', bestRide, false],
    ['a ride that earned nothing', {}, true],
  ])('is absent for %s', async (_, overrides, celebrate) => {
    const { services } = await renderDetail(overrides, { celebrate });

    expect(services.haptics.signals).toEqual([]);
  });
});
