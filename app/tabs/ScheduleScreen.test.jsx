import { act, fireEventAsync, screen, waitFor, within } from '@testing-library/react-native';
import { Dimensions, ScrollView } from 'react-native';

import { LAYOUT } from '../../constants/theme';
import {
  createBookingRoutes,
  createClass,
  createInstructor,
  getInstantInMinutes,
  NOW,
} from '../../test/bookingFactories';
import { createErrorResponse } from '../../test/fakeApi';
import { renderScreen } from '../../test/renderScreen';
import { ScheduleScreen } from './ScheduleScreen';

const DAY_MINUTES = 24 * 60;
const DAY_STRIP_WIDTH = Dimensions.get('window').width - 2 * LAYOUT.screenPadding;
const TODAY_PAGE_INDEX = 50;
const BOOK_LABEL = 'Book Power Climb at 20:00';

function renderSchedule(classes, { routes, ...options } = {}) {
  return renderScreen(ScheduleScreen, {
    now: NOW,
    routes: { ...createBookingRoutes(classes), ...routes },
    ...options,
  });
}

const pressLabel = async (label) => fireEventAsync.press(await screen.findByLabelText(label));
const pressText = async (text) => fireEventAsync.press(await screen.findByText(text));

const getDayStripList = () => within(screen.getByTestId('dayStrip')).UNSAFE_getByType(ScrollView);

function scrollDayStrip(pageIndex) {
  const contentOffset = { x: pageIndex * DAY_STRIP_WIDTH, y: 0 };
  return fireEventAsync.scroll(getDayStripList(), { nativeEvent: { contentOffset } });
}

// The strip renders its days once the native list reports its size and its scroll to today's page.
async function layOutDayStrip() {
  const layout = { width: DAY_STRIP_WIDTH, height: 78 };
  await screen.findByTestId('dayStrip');
  await fireEventAsync(getDayStripList(), 'layout', { nativeEvent: { layout } });
  await scrollDayStrip(TODAY_PAGE_INDEX);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it("lists today's classes with their time, instructor, room and count", async () => {
  await renderSchedule([createClass(), createClass({ name: 'Tempo', startsInMinutes: DAY_MINUTES })]);

  expect(
    await screen.findByLabelText('Power Climb, 20:00, 45 minutes, Maya Chen, Studio 1, 5 of 12 spots taken'),
  ).toBeOnTheScreen();
  expect(screen.queryByText('Tempo')).toBeNull();
});

it('opens a class', async () => {
  const classSession = createClass();
  const { navigation } = await renderSchedule([classSession]);

  await pressText('Power Climb');

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'ClassDetail',
    params: { classId: classSession.id },
  });
});

it('leads from an empty day to the next one with classes', async () => {
  await renderSchedule([createClass({ startsInMinutes: DAY_MINUTES })]);
  await screen.findByText('No classes scheduled.');

  await pressText('Next classes: Tomorrow');

  expect(await screen.findByText('Power Climb')).toBeOnTheScreen();
});

it('marks a booked day on the strip and selects it', async () => {
  await renderSchedule([createClass({ startsInMinutes: 2 * DAY_MINUTES, booking: {} })]);
  await layOutDayStrip();

  await pressLabel('Thursday 14 January, booked');

  expect(await screen.findByText('Booked')).toBeOnTheScreen();
});

it('exposes only the seven visible days to a screen reader', async () => {
  await renderSchedule([]);
  await screen.findByText('No classes scheduled.');

  await layOutDayStrip();

  expect(await screen.findAllByRole('radio')).toHaveLength(7);
});

describe('dragging the strip', () => {
  async function dragDayStrip(...pageOffsets) {
    await layOutDayStrip();
    await screen.findAllByText('Tue');
    await fireEventAsync(getDayStripList(), 'scrollBeginDrag');
    for (const pageOffset of pageOffsets) await scrollDayStrip(TODAY_PAGE_INDEX + pageOffset);
  }

  it('keeps the selected day when the strip springs back', async () => {
    await renderSchedule([]);

    await dragDayStrip(0.6, 0);

    expect(screen.getByLabelText(/, today$/, { includeHiddenElements: true })).toBeChecked();
  });

  it('reaches a day of the next page', async () => {
    await renderSchedule([createClass({ startsInMinutes: 9 * DAY_MINUTES })]);
    await dragDayStrip(1);

    await fireEventAsync.press(screen.getByLabelText('Thursday 21 January', { includeHiddenElements: true }));

    expect(await screen.findByText('Power Climb')).toBeOnTheScreen();
  });
});

it('pages to later weeks', async () => {
  await renderSchedule([createClass({ startsInMinutes: 14 * DAY_MINUTES })]);

  await pressLabel('Next week');
  await pressLabel('Next week');

  expect(await screen.findByText('Power Climb')).toBeOnTheScreen();
});

it('filters by instructor', async () => {
  await renderSchedule([
    createClass(),
    createClass({ name: 'Tempo', instructor: createInstructor('Ade Okafor') }),
  ]);
  await screen.findByText('Power Climb');

  await pressLabel('Filters');
  await pressLabel('Ade Okafor');

  expect(screen.queryByText('Power Climb')).toBeNull();
  expect(screen.getByText('Show 1 class')).toBeOnTheScreen();
});

it('shows the unread count on the inbox button', async () => {
  await renderSchedule([], {
    routes: { 'GET /me/notifications': { items: [], nextCursor: null, unreadCount: 3 } },
  });

  expect(await screen.findByLabelText('Inbox, 3 unread')).toBeOnTheScreen();
});

it('offers a retry when the classes fail to load', async () => {
  const { api } = await renderSchedule([], { routes: { 'GET /classes': createErrorResponse(400) } });
  await screen.findByText("That didn't load");

  api.setRoutes(createBookingRoutes([createClass()]));
  await pressText('Try again');

  expect(await screen.findByText('Power Climb')).toBeOnTheScreen();
});

describe('while the first bookings request is pending', () => {
  async function renderWithPendingBookings() {
    let sendBookings;
    const bookings = new Promise((resolve) => (sendBookings = resolve));
    await renderSchedule([createClass()], { routes: { 'GET /me/bookings': () => bookings } });
    await act(() => jest.advanceTimersByTimeAsync(1000));
    return sendBookings;
  }

  it('withholds the classes, which the next-class card would move', async () => {
    await renderWithPendingBookings();

    expect(screen.getByLabelText('Loading schedule')).toBeOnTheScreen();
    expect(screen.queryByText('Power Climb')).toBeNull();
  });

  it('shows the classes once the request fails', async () => {
    const sendBookings = await renderWithPendingBookings();

    sendBookings(createErrorResponse(400));

    expect(await screen.findByText('Power Climb')).toBeOnTheScreen();
  });
});

it('links to the list of bookings when the next-class card leaves one out', async () => {
  const { navigation } = await renderSchedule([
    createClass({ booking: {} }),
    createClass({ name: 'Tempo', startsInMinutes: DAY_MINUTES, booking: {} }),
  ]);

  await pressText('See all 2 bookings');

  expect(navigation.getCurrentRoute().name).toBe('UpcomingBookings');
});

describe('booking from the list', () => {
  it('takes one tap', async () => {
    await renderSchedule([createClass()]);

    await pressLabel(BOOK_LABEL);

    expect(await screen.findByLabelText(/6 of 12 spots taken, Booked$/)).toBeOnTheScreen();
  });

  it('asks for notification permission afterwards', async () => {
    const { services } = await renderSchedule([createClass()]);
    await screen.findByLabelText(BOOK_LABEL);
    expect(await services.pushNotifications.getPermission()).toBe('undetermined');

    await pressLabel(BOOK_LABEL);

    await waitFor(async () => expect(await services.pushNotifications.getPermission()).toBe('granted'));
  });

  it('gives the waitlist position when the last spot went first', async () => {
    const classSession = createClass();
    await renderSchedule([classSession]);
    await screen.findByLabelText(BOOK_LABEL);
    classSession.bookedCount = classSession.capacity;

    await pressLabel(BOOK_LABEL);

    expect(await screen.findByText("Class is full. You're on the waitlist at position 1.")).toBeOnTheScreen();
  });

  it('shows a refusal verbatim', async () => {
    await renderSchedule([createClass()], {
      routes: { 'POST /bookings': createErrorResponse(409, { reason: 'Booking window closed' }) },
    });

    await pressLabel(BOOK_LABEL);

    expect(await screen.findByText('Booking window closed')).toBeOnTheScreen();
  });

  it('waits for a confirmation when the class overlaps another booking', async () => {
    const { api } = await renderSchedule([
      createClass({ name: 'Tempo', startsInMinutes: 100, booking: {} }),
      createClass(),
    ]);

    await pressLabel(BOOK_LABEL);
    await screen.findByText('These classes overlap');
    expect(api.getRequests('POST /bookings')).toHaveLength(0);
    await pressText('Book anyway');

    expect(await screen.findByText("You're booked for Power Climb.")).toBeOnTheScreen();
  });

  it('is not offered before booking opens', async () => {
    await renderSchedule([createClass({ bookingOpensAt: getInstantInMinutes(30) })]);

    expect(await screen.findByText('Opens in 30 min')).toBeOnTheScreen();
    expect(screen.queryByLabelText(BOOK_LABEL)).toBeNull();
  });

  it('is disabled offline', async () => {
    const { services } = await renderSchedule([createClass()]);
    await screen.findByLabelText(BOOK_LABEL);

    act(() => services.network.setOnline(false));

    expect(screen.getByLabelText(BOOK_LABEL)).toBeDisabled();
    expect(screen.getByText("You're offline.")).toBeOnTheScreen();
  });

  it('shows the booking although every later refresh fails', async () => {
    const { api } = await renderSchedule([createClass({ startsInMinutes: 20 })]);
    await screen.findByText('Power Climb');
    api.setRoutes({ 'GET /classes': createErrorResponse(400), 'GET /me/bookings': createErrorResponse(400) });

    await pressText('Book');

    expect(await screen.findByText('Check In')).toBeOnTheScreen();
  });
});

it('paints from the stored cache without a successful response', async () => {
  const classSession = createClass();
  const { services } = await renderSchedule([classSession]);
  const readStoredValues = async () =>
    (await services.keyValueStorage.multiGet(await services.keyValueStorage.getAllKeys())).join();
  await waitFor(async () => expect(await readStoredValues()).toContain(classSession.id), { timeout: 5000 });
  await screen.unmountAsync();

  await renderSchedule([], { member: null, routes: { 'GET /classes': createErrorResponse(400) } });

  expect(screen.getByText('Power Climb')).toBeOnTheScreen();
});
