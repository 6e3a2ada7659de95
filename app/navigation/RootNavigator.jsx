import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { useFirstRun } from '../../hooks/useFirstRun';
import { useMember } from '../../hooks/useMember';
import { firstRunScreens, signedOutScreens, studioSelectionScreens } from '../auth/screens';
import { bookingScreens } from '../booking/screens';
import { liveScreens } from '../live/screens';
import { profileScreens } from '../profile/screens';
import { resultScreens } from '../results/screens';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator();

export const memberScreens = [
  { name: 'Tabs', component: TabNavigator },
  ...bookingScreens,
  ...liveScreens,
  ...resultScreens,
  ...profileScreens,
];

function selectScreenGroup(member, isFirstRun) {
  if (!member) return { groupKey: 'signedOut', screens: signedOutScreens };
  if (!member.homeStudioId) return { groupKey: 'studioSelection', screens: studioSelectionScreens };
  if (isFirstRun) return { groupKey: 'firstRun', screens: firstRunScreens };
  return { groupKey: 'member', screens: memberScreens };
}

/** Only the current group's routes exist. A change of group resets the stack to that group's first screen. */
export function RootNavigator() {
  const { isFirstRun } = useFirstRun();
  const { groupKey, screens } = selectScreenGroup(useMember(), isFirstRun);
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Group navigationKey={groupKey}>
        {screens.map((screen) => (
          <Stack.Screen key={screen.name} {...screen} />
        ))}
      </Stack.Group>
    </Stack.Navigator>
  );
}
