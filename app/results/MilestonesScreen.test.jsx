import { fireEventAsync, screen } from '@testing-library/react-native';

import { renderScreen } from '../../test/renderScreen';
import { createMilestone } from '../../test/resultFactories';
import { MilestonesScreen } from './MilestonesScreen';

jest.useFakeTimers();

const milestone = createMilestone();
const routes = {
  'GET /me/milestones': {
    items: [milestone],
    upcoming: [100, 250].map((threshold) => ({ kind: 'classes', threshold, progress: 87 })),
  },
};

it('shows the progress to the next milestone', async () => {
  await renderScreen(MilestonesScreen, { routes });

  expect(await screen.findByRole('progressbar', { name: '100 classes' })).toHaveAccessibilityValue({
    now: 87,
  });
});

it('lists the milestones after the next one', async () => {
  await renderScreen(MilestonesScreen, { routes });

  expect(await screen.findByText('163 classes to go')).toBeOnTheScreen();
});

it('opens the ride that earned a milestone', async () => {
  const { navigation } = await renderScreen(MilestonesScreen, { routes });

  await fireEventAsync.press(await screen.findByRole('button', { name: '50 classes, 3 Nov 2026' }));

  expect(navigation.getCurrentRoute().params).toEqual({ resultId: milestone.resultId });
});
