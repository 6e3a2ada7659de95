import { act } from '@testing-library/react-native';

import { AppText } from '../../components/AppText';
import { createLiveEntry, createRideBooking, createSampleMessage } from '../../test/liveFactories';
import { renderLive } from '../../test/renderLive';

// Every part of the screen contains text, so the texts that render again identify the parts that do.
jest.mock('../../components/AppText', () => ({
  AppText: jest.fn(jest.requireActual('../../components/AppText').AppText),
}));

const listRenderedTexts = () => AppText.mock.calls.map(([{ children }]) => String(children));

async function renderSettledRide() {
  const context = await renderLive({ bookings: [createRideBooking()] });
  await context.sendMessage({ type: 'leaderboard', entries: [createLiveEntry(1, 301, { isSelf: true })] });
  await context.sendMessage(createSampleMessage({ t: 1 }));
  await act(() => jest.advanceTimersByTimeAsync(1000));
  AppText.mockClear();
  return context;
}

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] }));

it('renders only the power tile for a sample in which only the power changed', async () => {
  const { sendMessage } = await renderSettledRide();
  await sendMessage(createSampleMessage({ t: 2, powerW: 253 }));
  expect(listRenderedTexts()).toEqual(['Power', 'avg 250 · max 253', '253', 'W']);
});

it('renders only the heart-rate tile for a strap packet', async () => {
  const { strapStore } = await renderSettledRide();
  act(() => strapStore.setState({ hr: 150 }));
  AppText.mockClear();
  act(() => strapStore.setState({ hr: 152 }));
  expect(listRenderedTexts()).toEqual(['Heart rate', '152', 'bpm', 'Zone 4 · 80% of max']);
});
