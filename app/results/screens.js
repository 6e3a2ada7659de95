import { MilestonesScreen } from './MilestonesScreen';
import { SessionDetailScreen } from './SessionDetailScreen';
import { StudioScreen } from './StudioScreen';

export const resultScreens = [
  // From iOS 26 a rightward drag anywhere goes back by default, which competes with scrubbing a chart.
  { name: 'SessionDetail', component: SessionDetailScreen, options: { fullScreenGestureEnabled: false } },
  { name: 'Milestones', component: MilestonesScreen },
  { name: 'Studio', component: StudioScreen },
];
