import { SafeAreaProvider as NativeSafeAreaProvider } from 'react-native-safe-area-context';

import { DependenciesProvider } from '../context/DependenciesContext';

export function App({ services, SafeAreaProvider = NativeSafeAreaProvider }) {
  return (
    <SafeAreaProvider>
      <DependenciesProvider dependencies={{ services }} />
    </SafeAreaProvider>
  );
}
