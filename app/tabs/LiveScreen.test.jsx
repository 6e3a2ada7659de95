import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { queryKeys } from '../../hooks/queryKeys';
import { FEED_TIMEOUT_MS } from '../../stores/liveStore';
import { createMember, createUuid } from '../../test/factories';
import { createErrorResponse } from '../../test/fakeApi';
import {
  createBestRide,
  createClassStateMessage,
  createLiveEntry,
  createProgress,
  createRideBooking,
  createSampleMessage,
  getClassTime,
} from '../../test/liveFactories';
import { renderLive } from '../../test/renderLive';

const renderRide = (options) => renderLive({ bookings: [createRideBooking()], ...options });
const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] }));

describe('without a class', () => {
  it('asks the member to check in', async () => {
    await renderLive({ bookings: [] });
    expect(await screen.findByText('Check in to a class to see live data.')).toBeOnTheScreen();
  });

  it("opens the next booking's check-in", async () => {
    const bookings = [createRideBooking({ status: 'booked', state: 'scheduled' })];
    await renderLive({ bookings, elapsedSeconds: -600 });
    fireEvent.press(await screen.findByRole('button', { name: 'Check In' }));
    expect(await screen.findByLabelText('Check-in QR code')).toBeOnTheScreen();
  });

  it("notices a check-in by the studio's scanner", async () => {
    const bookings = [createRideBooking({ status: 'booked', state: 'scheduled' })];
    const { api } = await renderLive({ bookings, elapsedSeconds: -600 });
    api.setRoutes({ 'GET /me/bookings': { items: [createRideBooking({ state: 'scheduled' })] } });
    await advanceTime(10_000);
    expect(await screen.findByText('Starts in')).toBeOnTheScreen();
  });
});

describe('before the start', () => {
  it('shows the countdown, the bike and the strap', async () => {
    await renderLive({ bookings: [createRideBooking({ state: 'scheduled' })], elapsedSeconds: -750 });
    expect(screen.getByRole('timer')).toHaveTextContent(/^12:[23]\d$/);
    expect(screen.getByLabelText('Bike: 12')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Heart rate strap, Not paired' })).toBeOnTheScreen();
  });
});

describe('during the class', () => {
  it("shows the seven metrics in the member's units", async () => {
    const { sendMessage } = await renderRide({ member: createMember({ units: 'imperial' }) });
    await sendMessage(createSampleMessage());
    [
      'Power: 247 W, avg 247 · max 247',
      'Heart rate: 158 bpm, Zone 4 · 83% of max',
      'Cadence: 78 rpm, avg 78',
      'Energy: 301 kJ',
      'Calories: 290 kcal',
      'Speed: 20.8 mph',
      'Distance: 8.6 mi',
    ].forEach((label) => expect(screen.getByLabelText(label)).toBeOnTheScreen());
  });

  it("keeps only the strap's heart rate when the feed is stale", async () => {
    const { sendMessage, strapStore } = await renderRide();
    await sendMessage(createSampleMessage());
    act(() => strapStore.setState({ hr: 140 }));
    await advanceTime(FEED_TIMEOUT_MS);
    expect(screen.getByText('Reconnecting')).toBeOnTheScreen();
    expect(screen.getAllByLabelText(/^\w+: —/)).toHaveLength(6);
    expect(screen.getByLabelText(/^Heart rate: 140 bpm/)).toBeOnTheScreen();
  });

  it('hides the rank after the connection has been silent for the feed timeout', async () => {
    const { sendMessage } = await renderRide();
    await sendMessage({ type: 'leaderboard', entries: [createLiveEntry(1, 90, { isSelf: true })] });
    screen.getByLabelText('Your rank: 1 of 1');
    await advanceTime(FEED_TIMEOUT_MS);
    expect(screen.queryByLabelText(/^Your rank/)).toBeNull();
  });

  it('shows Reconnecting when the bike has sent nothing since the start', async () => {
    const { sendMessage } = await renderRide();
    await advanceTime(FEED_TIMEOUT_MS / 2);
    await sendMessage(createClassStateMessage('live', getClassTime(605)));
    await advanceTime(FEED_TIMEOUT_MS / 2);
    expect(screen.getByText('Reconnecting')).toBeOnTheScreen();
    expect(screen.getByText('No bike data yet')).toBeOnTheScreen();
  });

  it('loads the averages again after missed samples', async () => {
    const { api, sendMessage } = await renderRide();
    const progress = createProgress({ lastT: 600, power: { sum: 108_000, count: 600 }, maxPowerW: 412 });
    api.setRoutes({ 'GET /classes/:id/progress': progress });
    await sendMessage(createSampleMessage({ t: 600 }));
    await advanceTime(5000);
    expect(await screen.findByText('avg 180 · max 412')).toBeOnTheScreen();
  });

  it('shows the lead over the personal best', async () => {
    const { sendMessage } = await renderRide({ progress: { lastT: 599, personalBest: createBestRide(450) } });
    await sendMessage(createSampleMessage({ t: 600, energy: 109 }));
    expect(screen.getByText('On pace for a personal best')).toBeOnTheScreen();
    expect(screen.getByText('+9 kJ')).toBeOnTheScreen();
  });

  it('leads a member without zones to the profile', async () => {
    const member = createMember({ maxHr: null, birthYear: null, estimatedMaxHr: null, zoneThresholds: null });
    const { sendMessage, navigation } = await renderRide({ member });
    await sendMessage(createSampleMessage());
    fireEvent.press(screen.getByRole('button', { name: 'Add' }));
    expect(navigation.getCurrentRoute().name).toBe('EditProfile');
  });

  it('keeps the screen awake until the class ends', async () => {
    const { services, sendMessage } = await renderRide();
    expect(services.keepAwake.isActive).toBe(true);
    await sendMessage(createClassStateMessage('cancelled', getClassTime(600)));
    expect(services.keepAwake.isActive).toBe(false);
  });
});

describe('the leaderboard', () => {
  const entries = Array.from({ length: 200 }, (value, index) =>
    createLiveEntry(index + 1, 900 - index * 3, { isSelf: index === 149 }),
  );

  async function openLeaderboard() {
    const { sendMessage } = await renderRide();
    await sendMessage({ type: 'leaderboard', entries });
    fireEvent.press(screen.getByRole('radio', { name: 'Leaderboard' }));
  }

  it("pins the member's row with the gap to the next rider", async () => {
    await openLeaderboard();
    expect(screen.getByLabelText('Rank 150, You, 453 kilojoules, 3 kJ behind 149th')).toBeOnTheScreen();
  });

  it('mounts only the first rows of 200', async () => {
    await openLeaderboard();
    expect(screen.getAllByLabelText(/^Rank \d+, Rider/).length).toBeLessThan(40);
  });

  it('opens on a swipe', async () => {
    await renderRide();
    await act(async () =>
      fireGestureHandler(getByGestureTestId('pager'), [{ translationX: -500, velocityX: 0 }]),
    );
    expect(screen.getByRole('radio', { name: 'Leaderboard' })).toBeChecked();
  });
});

describe('at the end', () => {
  function createClassDetail(state) {
    const details = {
      bikeMap: null,
      waitlistOdds: null,
      personalBestEnergy: null,
      ridesWithInstructorCount: 0,
    };
    return { ...createRideBooking({ state }).classSession, ...details, resultId: null };
  }

  function removeBooking({ api, services }, classResponse) {
    api.setRoutes({ 'GET /me/bookings': { items: [] }, 'GET /classes/:id': classResponse });
    act(() => services.network.setOnline(false));
    act(() => services.network.setOnline(true));
  }

  it('opens the summary and invalidates the history', async () => {
    const resultId = createUuid();
    const { navigation, queryClient, sendMessage } = await renderRide({ progress: { resultId } });
    queryClient.setQueryData(queryKeys.results, []);
    await sendMessage(createClassStateMessage('finished', getClassTime(600)));
    await waitFor(() =>
      expect(navigation.getCurrentRoute()).toMatchObject({
        name: 'SessionDetail',
        params: { resultId, celebrate: true },
      }),
    );
    expect(queryClient.getQueryState(queryKeys.results).isInvalidated).toBe(true);
  });

  it('does not reopen the finished ride while the bookings fail to refresh', async () => {
    const { api, navigation, liveStore, sendMessage } = await renderRide({
      progress: { resultId: createUuid() },
    });
    api.setRoutes({ 'GET /me/bookings': createErrorResponse(500) });
    await sendMessage(createClassStateMessage('finished', getClassTime(600)));
    await waitFor(() => expect(navigation.getCurrentRoute().name).toBe('SessionDetail'));
    expect(liveStore.getState().booking).toBeNull();
  });

  it('holds the summary back while another screen is open', async () => {
    const { navigation, sendMessage } = await renderRide({ progress: { resultId: createUuid() } });
    act(() => navigation.navigate('EditProfile'));
    await sendMessage(createClassStateMessage('finished', getClassTime(600)));
    await advanceTime(1000);
    expect(navigation.getCurrentRoute().name).toBe('EditProfile');
    act(() => navigation.goBack());
    await waitFor(() => expect(navigation.getCurrentRoute().name).toBe('SessionDetail'));
  });

  it('opens the summary of a class that finished while the phone was offline', async () => {
    const context = await renderRide({ progress: { resultId: createUuid() } });
    removeBooking(context, createClassDetail('finished'));
    await waitFor(() => expect(context.navigation.getCurrentRoute().name).toBe('SessionDetail'));
  });

  it('reports a class that was cancelled while the phone was offline', async () => {
    removeBooking(await renderRide(), createClassDetail('cancelled'));
    expect(await screen.findByText('Class cancelled')).toBeOnTheScreen();
  });

  it("stops reporting a cancellation after the class's planned end", async () => {
    const context = await renderRide();
    removeBooking(context, createClassDetail('cancelled'));
    await screen.findByText('Class cancelled');
    act(() => context.serverClock.synchronize(getClassTime(2 * 3600), Date.now()));
    expect(await screen.findByText('Check in to a class to see live data.')).toBeOnTheScreen();
  });

  it('closes the ride when the member cancels the booking', async () => {
    const bookings = [createRideBooking({ state: 'scheduled' })];
    removeBooking(await renderLive({ bookings, elapsedSeconds: -600 }), createClassDetail('scheduled'));
    expect(await screen.findByText('Check in to a class to see live data.')).toBeOnTheScreen();
  });

  it('closes the ride when the member changes studio', async () => {
    const bookings = [createRideBooking({ state: 'scheduled' })];
    removeBooking(await renderLive({ bookings, elapsedSeconds: -600 }), createErrorResponse(404));
    expect(await screen.findByText('Check in to a class to see live data.')).toBeOnTheScreen();
  });
});
