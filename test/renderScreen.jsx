import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { renderAsync, renderHookAsync } from '@testing-library/react-native';

import { AppProviders } from '../app/AppProviders';
import { startDependencies } from './startDependencies';

const Stack = createNativeStackNavigator();

// Destinations render nothing, so that a test asserts the route without loading that screen.
const DESTINATION_NAMES = [
  ...['SignIn', 'CreateAccount', 'ForgotPassword', 'StudioPicker', 'StudioCode', 'FirstRun'],
  ...['Tabs', 'Schedule', 'Live', 'History', 'Profile'],
  ...['ClassDetail', 'UpcomingBookings', 'Inbox', 'NotificationSettings', 'ConnectHeartRate', 'Privacy'],
  ...[
    'SessionDetail',
    'Milestones',
    'Studio',
    'EditProfile',
    'ChangePassword',
    'ChangeStudio',
    'PrivacyPolicy',
  ],
];

const EmptyScreen = () => null;

/**
 * Renders `ScreenComponent` as the route 'Subject' above 'Tabs', with the options of `startDependencies`
 * and route `params`. Resolves with that function's result and `navigation`, the container's ref.
 */
export async function renderScreen(ScreenComponent, { params, ...options } = {}) {
  const context = await startDependencies(options);
  const navigation = createNavigationContainerRef();
  const initialState = { index: 1, routes: [{ name: 'Tabs' }, { name: 'Subject', params }] };

  await renderAsync(
    <AppProviders dependencies={context.dependencies}>
      <NavigationContainer ref={navigation} initialState={initialState}>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Subject" component={ScreenComponent} />
          {DESTINATION_NAMES.map((name) => (
            <Stack.Screen key={name} name={name} component={EmptyScreen} />
          ))}
        </Stack.Navigator>
      </NavigationContainer>
    </AppProviders>,
  );
  return { ...context, navigation };
}

/** Renders a hook inside the app's providers. Resolves with `startDependencies`' result and `result`. */
export async function renderAppHook(useHook, options) {
  const context = await startDependencies(options);
  const { result } = await renderHookAsync(useHook, {
    wrapper: ({ children }) => <AppProviders dependencies={context.dependencies}>{children}</AppProviders>,
  });
  return { ...context, result };
}
