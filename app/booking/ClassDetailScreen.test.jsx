import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { createBookingRoutes, createClass, getInstantInMinutes, NOW } from '../../test/bookingFactories';
import { createUuid } from '../../test/factories';
import { createErrorResponse } from '../../test/fakeApi';
import { pressButton } from '../../test/formSteps';
import { renderScreen } from '../../test/renderScreen';
import { ClassDetailScreen } from './ClassDetailScreen';

async function renderClass(attributes, routes) {
  const classSession = createClass(attributes);
  const context = await renderScreen(ClassDetailScreen, {
    now: NOW,
    params: { classId: classSession.id },
    routes: { ...createBookingRoutes([classSession]), ...routes },
  });
  const advanceClock = (minuteCount) =>
    act(() => context.serverClock.synchronize(getInstantInMinutes(minuteCount), Date.now()));
  return { ...context, classSession, advanceClock };
}

const findButton = (name) => screen.findByRole('button', { name });

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('an open class', () => {
  it("shows the spots left and the member's best", async () => {
    await renderClass({ personalBestEnergy: 468.2 });

    expect(await screen.findByLabelText('Your best: 468 kJ')).toBeOnTheScreen();
    expect(screen.getByLabelText('Spots left: 7')).toBeOnTheScreen();
  });

  it('can be booked', async () => {
    await renderClass();

    await pressButton('Book');

    expect(await screen.findByText('Check-in opens at 19:30.')).toBeOnTheScreen();
  });

  it('becomes bookable when its countdown ends', async () => {
    const { advanceClock } = await renderClass({ bookingOpensAt: getInstantInMinutes(10) });
    expect(await findButton('Book')).toBeDisabled();

    advanceClock(11);

    expect(await findButton('Book')).toBeEnabled();
  });

  it('is added to the calendar', async () => {
    const { services, classSession } = await renderClass();

    await pressButton('Add to calendar');

    await screen.findByText('Added to your calendar.');
    expect(services.calendar.lastEvent).toMatchObject({
      title: 'Power Climb with Maya Chen',
      startDate: new Date(classSession.startAt),
      timeZone: 'Europe/London',
    });
  });
});

describe('a booked class', () => {
  it('is cancelled after a confirmation', async () => {
    await renderClass({ booking: {} });

    await pressButton('Cancel');
    await pressButton('Cancel booking');

    expect(await findButton('Book')).toBeOnTheScreen();
  });

  it('shows a refused cancellation verbatim', async () => {
    await renderClass(
      { booking: {} },
      { 'DELETE /bookings/:id': createErrorResponse(409, { reason: 'This class has started' }) },
    );

    await pressButton('Cancel');
    await pressButton('Cancel booking');

    expect(await screen.findByText('This class has started')).toBeOnTheScreen();
  });

  it('lets the member pick a bike', async () => {
    await renderClass({ booking: {} });

    await fireEventAsync.press(await screen.findByLabelText('Bike 7, free'));

    expect(await screen.findByLabelText('Bike 7, yours')).toBeChecked();
  });

  it('locks the bikes once it has started', async () => {
    await renderClass({ startsInMinutes: -2, booking: {} });

    expect(await screen.findByLabelText('Bike 7, free')).toBeDisabled();
  });
});

describe('check-in', () => {
  const attributes = { startsInMinutes: 25, booking: {} };

  it("appears on the server's clock without a refresh", async () => {
    const { advanceClock } = await renderClass({ startsInMinutes: 45, booking: {} });
    await findButton('Cancel');
    expect(screen.queryByText('Check In')).toBeNull();

    advanceClock(20);

    expect(screen.getByText('Check In')).toBeOnTheScreen();
  });

  it('disappears when the window closes', async () => {
    const { advanceClock } = await renderClass(attributes);
    await findButton('Check In');

    advanceClock(36);

    expect(screen.queryByText('Check In')).toBeNull();
  });

  it("shows the booking's id as a QR code, also offline", async () => {
    const { classSession, services } = await renderClass(attributes);
    await findButton('Check In');
    act(() => services.network.setOnline(false));

    await pressButton('Check In');

    expect(await findButton('Check in from my phone')).toBeDisabled();
    expect(screen.UNSAFE_getByType(QRCode).props.value).toBe(classSession.booking.id);
  });

  it('works from the phone', async () => {
    await renderClass(attributes);

    await pressButton('Check In');
    await pressButton('Check in from my phone');

    expect(await screen.findByText("You're checked in")).toBeOnTheScreen();
  });

  it('is announced to a screen reader', async () => {
    AccessibilityInfo.announceForAccessibility.mockClear();
    await renderClass(attributes);

    await pressButton('Check In');
    await pressButton('Check in from my phone');

    await screen.findByText("You're checked in");
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith("You're checked in");
  });

  it('is not confirmed when the server refuses', async () => {
    await renderClass(attributes, {
      'POST /bookings/:id/checkin': createErrorResponse(409, { reason: 'Check-in has closed.' }),
    });

    await pressButton('Check In');
    await pressButton('Check in from my phone');

    expect(await screen.findByText('Check-in has closed.')).toBeOnTheScreen();
    expect(screen.queryByText("You're checked in")).toBeNull();
  });

  it('leads to Live', async () => {
    const { navigation } = await renderClass({
      startsInMinutes: 5,
      booking: { status: 'checkedIn', checkedInAt: NOW },
    });

    await pressButton('Go to Live');

    expect(navigation.getCurrentRoute()).toMatchObject({ name: 'Tabs', params: { screen: 'Live' } });
  });
});

describe('a full class', () => {
  const waitlisted = { bookedCount: 12, waitlistCount: 3, booking: { status: 'waitlisted', waitlistPos: 3 } };

  it('puts the member on the waitlist', async () => {
    await renderClass({ bookedCount: 12, waitlistCount: 2 });

    await pressButton('Join Waitlist');

    expect(await screen.findByText("You're at position 3")).toBeOnTheScreen();
  });

  it('shows the odds of the position', async () => {
    await renderClass({ ...waitlisted, waitlistOdds: { position: 3, promotedCount: 8, classCount: 10 } });

    expect(await screen.findByText('Position 3 got in 8 of the last 10 times')).toBeOnTheScreen();
  });

  it('saves a deadline', async () => {
    const { classSession } = await renderClass(waitlisted);

    await pressButton(/^Take me off/);
    await fireEventAsync.press(await screen.findByText('1 h before class'));

    await findButton("Take me off if I'm not in, Today at 19:00");
    await waitFor(() => expect(classSession.booking.waitlistExpiresAt).toBe(getInstantInMinutes(60)));
  });

  it('cannot be joined when the waitlist is full too', async () => {
    await renderClass({ bookedCount: 12, waitlistCount: 5, waitlistCapacity: 5 });

    expect(await findButton('Join Waitlist')).toBeDisabled();
    expect(screen.getByText('Class is full')).toBeOnTheScreen();
  });
});

it('links a finished class to its result', async () => {
  const resultId = createUuid();
  const { navigation } = await renderClass({
    startsInMinutes: -60,
    state: 'finished',
    booking: { status: 'attended' },
    resultId,
  });

  await pressButton('See your result');

  expect(navigation.getCurrentRoute()).toMatchObject({ name: 'SessionDetail', params: { resultId } });
});

it('offers no booking for a cancelled class', async () => {
  await renderClass({ state: 'cancelled' });

  await screen.findByText('The studio cancelled this class');
  expect(screen.queryByText('Book')).toBeNull();
});

it("explains a class that is not the home studio's", async () => {
  await renderClass({}, { 'GET /classes/:id': createErrorResponse(404) });

  expect(await screen.findByText("This class isn't available")).toBeOnTheScreen();
});
