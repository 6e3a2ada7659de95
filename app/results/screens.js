import { MilestonesScreen } from './MilestonesScreen';
import { SessionDetailScreen } from './SessionDetailScreen';
import { StudioScreen } from './StudioScreen';

export const resultScreens = [
  { name: 'SessionDetail', component: SessionDetailScreen },
  { name: 'Milestones', component: MilestonesScreen },
  { name: 'Studio', component: StudioScreen },
];
