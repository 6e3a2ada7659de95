import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useState } from 'react';

import { LiveTabIcon } from '../../components/live/LiveTabIcon';
import { TabBar, TabIcon } from '../../components/TabBar';
import { useDependencies } from '../../context/DependenciesContext';
import { upcomingBookingsKey } from '../../hooks/useUpcomingBookings';
import { findActiveBooking } from '../../utils/activeBooking';
import { RideObserver } from '../live/RideObserver';
import { HistoryScreen } from '../tabs/HistoryScreen';
import { LiveScreen } from '../tabs/LiveScreen';
import { ProfileScreen } from '../tabs/ProfileScreen';
import { ScheduleScreen } from '../tabs/ScheduleScreen';

const Tab = createBottomTabNavigator();

function createIconOptions(iconName) {
  return { tabBarIcon: ({ focused }) => <TabIcon name={iconName} focused={focused} /> };
}

/** An app that starts during the member's class opens on Live. */
function useInitialTabName() {
  const { queryClient, serverClock } = useDependencies();
  const [tabName] = useState(() => {
    const cachedBookings = queryClient.getQueryData(upcomingBookingsKey) ?? [];
    return findActiveBooking(cachedBookings, serverClock.getTime()) ? 'Live' : 'Schedule';
  });
  return tabName;
}

export function TabNavigator() {
  const initialTabName = useInitialTabName();
  return (
    <>
      <RideObserver />
      <Tab.Navigator
        initialRouteName={initialTabName}
        tabBar={(props) => <TabBar {...props} />}
        screenOptions={{ headerShown: false }}
      >
        {/* Schedule handles notification taps, so it mounts also when the app opens on Live. */}
        <Tab.Screen
          name="Schedule"
          component={ScheduleScreen}
          options={{ ...createIconOptions('calendar'), lazy: false }}
        />
        <Tab.Screen
          name="Live"
          component={LiveScreen}
          options={{
            tabBarIcon: ({ focused }) => <LiveTabIcon focused={focused} />,
            tabBarAppearance: 'dark',
          }}
        />
        <Tab.Screen name="History" component={HistoryScreen} options={createIconOptions('stats-chart')} />
        <Tab.Screen name="Profile" component={ProfileScreen} options={createIconOptions('person')} />
      </Tab.Navigator>
    </>
  );
}
