import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { layOutChart, scrubChart } from '../../test/chartGestures';
import { createUuid } from '../../test/factories';
import { createErrorResponse } from '../../test/fakeApi';
import { renderScreen } from '../../test/renderScreen';
import { createHistorySummary, createResult, HISTORY_NOW } from '../../test/resultFactories';
import { HistoryScreen } from './HistoryScreen';

// FlatList renders further rows from a timer, which would otherwise fire outside act().
jest.useFakeTimers();

const createPage = (items, nextCursor = null) => ({ items, nextCursor });
const press = async (role, name) => fireEventAsync.press(await screen.findByRole(role, { name }));
const scrollToEnd = () => fireEventAsync(screen.getByTestId('history-list'), 'endReached');

function renderHistory({ summary, routes, now = HISTORY_NOW } = {}) {
  return renderScreen(HistoryScreen, {
    now,
    routes: {
      'GET /me/history': createHistorySummary(summary),
      'GET /me/results': createPage([createResult()]),
      'GET /me/milestones': { items: [], upcoming: [{ kind: 'classes', threshold: 100, progress: 87 }] },
      ...routes,
    },
  });
}

describe('the list', () => {
  async function renderWithFailedPage() {
    const firstPage = createPage([createResult()], 'next');
    const { api } = await renderHistory({
      routes: { 'GET /me/results': ({ query }) => (query.cursor ? createErrorResponse(400) : firstPage) },
    });
    await screen.findByText('Power Climb');
    await scrollToEnd();
    await screen.findByText("Couldn't load earlier classes");
    return { api };
  }

  it('opens a ride', async () => {
    const result = createResult({ isPersonalBest: true });
    const { navigation } = await renderHistory({ routes: { 'GET /me/results': createPage([result]) } });

    await press('button', 'Power Climb, Tue 12 Jan · 45 min · 3rd of 24, 479 kilojoules, personal best');

    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'SessionDetail',
      params: { resultId: result.id },
    });
  });

  it("heads each month with the server's class count", async () => {
    const results = ['2027-01-12', '2027-01-01', '2026-12-31'].map((localDate) =>
      createResult({ localDate }),
    );
    await renderHistory({
      summary: { months: [{ month: '2026-12', classCount: 14 }] },
      routes: { 'GET /me/results': createPage(results) },
    });

    expect(await screen.findAllByText(/^(January 2027|December 2026|14 classes)$/)).toHaveLength(3);
  });

  it('retries a page that failed to load', async () => {
    const { api } = await renderWithFailedPage();

    api.setRoutes({ 'GET /me/results': createPage([createResult({ className: 'Endurance' })]) });
    await press('button', 'Try again');

    expect(await screen.findByText('Endurance')).toBeOnTheScreen();
  });

  it('does not request a failed page again by itself', async () => {
    const { api } = await renderWithFailedPage();

    await scrollToEnd();

    expect(api.getRequests('GET /me/results')).toHaveLength(2);
  });

  it('shows a class that finished while another screen was open', async () => {
    const { api, navigation } = await renderHistory();
    await screen.findByText('Power Climb');
    await press('button', 'Your studio');

    api.setRoutes({
      'GET /me/history': createHistorySummary({ weeklyEnergies: [479, 300] }),
      'GET /me/results': createPage([createResult({ className: 'Endurance' })]),
    });
    await act(async () => navigation.goBack());

    expect(await screen.findByText('Endurance')).toBeOnTheScreen();
  });
});

describe('the weekly chart', () => {
  const summary = { weeklyEnergies: [200, 400, 400, 480, 520, 100] };

  it('shows the trend of full weeks', async () => {
    await renderHistory({ summary });

    await press('radio', '4 weeks');

    expect(screen.getByText('25% in 4 weeks')).toBeOnTheScreen();
  });

  it('shows the scrubbed week', async () => {
    await renderHistory({ summary });
    await press('radio', '4 weeks');
    await layOutChart();

    await scrubChart(0.66);

    expect(screen.getByText('Week of 4 Jan · 1 class')).toBeOnTheScreen();
  });

  it('says when no week has an average power', async () => {
    await renderHistory({ summary: { weeklyEnergies: [], classCount: 3 } });
    await press('radio', 'Avg power');
    await layOutChart();

    expect(screen.getByText('No power was recorded in the last 12 weeks.')).toBeOnTheScreen();
  });

  it("does not call an outdated summary's last week this week", async () => {
    await renderHistory({ now: '2027-01-19T09:00:00.000Z' });

    expect(await screen.findByText('Week of 11 Jan · 1 class')).toBeOnTheScreen();
  });
});

it('shows the progress to the next milestone', async () => {
  await renderHistory();

  expect(await screen.findByRole('button', { name: '100 classes, 13 classes to go' })).toBeOnTheScreen();
});

it('pages the activity grid to the earlier half year', async () => {
  await renderHistory();
  await press('radio', 'Activity');

  await press('button', 'Earlier months');

  expect(
    screen.getByLabelText('Activity, Jan 2026 – Jul 2026: 0 classes in 0 of 26 weeks'),
  ).toBeOnTheScreen();
});

it('opens the ride of a personal best', async () => {
  const best = { classType: 'Climb', resultId: createUuid(), localDate: '2026-11-03', energy: 512 };
  const { navigation } = await renderHistory({ summary: { personalBests: [best] } });
  await press('radio', 'Personal bests');

  await press('button', 'Climb best, 512 kilojoules, 3 Nov 2026');

  expect(navigation.getCurrentRoute().params).toEqual({ resultId: best.resultId });
});

it('explains an empty history', async () => {
  await renderHistory({ summary: { weeklyEnergies: [] }, routes: { 'GET /me/results': createPage([]) } });

  expect(
    await screen.findByText('Your classes will appear here after your first session.'),
  ).toBeOnTheScreen();
});

it('recovers from a failed first load', async () => {
  const { api } = await renderHistory({ routes: { 'GET /me/history': createErrorResponse(400) } });
  await screen.findByText("That didn't load");

  api.setRoutes({ 'GET /me/history': createHistorySummary() });
  await press('button', 'Try again');

  expect(await screen.findByText('Power Climb')).toBeOnTheScreen();
});

it('explains why an export fails offline', async () => {
  const { services } = await renderHistory();
  await screen.findByText('Power Climb');
  await act(async () => services.network.setOnline(false));

  await press('button', 'Export history as CSV');

  await waitFor(() => expect(screen.getByText("You're offline.")).toBeOnTheScreen());
});
