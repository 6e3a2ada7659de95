import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { TabBar, TabIcon } from '../../components/TabBar';
import { HistoryScreen } from '../tabs/HistoryScreen';
import { LiveScreen } from '../tabs/LiveScreen';
import { ProfileScreen } from '../tabs/ProfileScreen';
import { ScheduleScreen } from '../tabs/ScheduleScreen';

const Tab = createBottomTabNavigator();

function createIconOptions(iconName) {
  return { tabBarIcon: ({ focused }) => <TabIcon name={iconName} focused={focused} /> };
}

export function TabNavigator() {
  return (
    <Tab.Navigator tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Schedule" component={ScheduleScreen} options={createIconOptions('calendar')} />
      <Tab.Screen
        name="Live"
        component={LiveScreen}
        options={{ ...createIconOptions('pulse'), tabBarAppearance: 'dark' }}
      />
      <Tab.Screen name="History" component={HistoryScreen} options={createIconOptions('stats-chart')} />
      <Tab.Screen name="Profile" component={ProfileScreen} options={createIconOptions('person')} />
    </Tab.Navigator>
  );
}
