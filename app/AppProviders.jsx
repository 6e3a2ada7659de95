import { QueryClientProvider } from '@tanstack/react-query';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider as NativeSafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { ToastProvider } from '../components/Toast';
import { DependenciesProvider } from '../context/DependenciesContext';
import { ThemeProvider } from '../context/ThemeContext';

/** Every context that a screen needs. The browser preview passes a `SafeAreaProvider` with a phone's insets. */
export function AppProviders({ dependencies, SafeAreaProvider = NativeSafeAreaProvider, children }) {
  const appearance = useStore(dependencies.settingsStore, (state) => state.appearance);
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <DependenciesProvider dependencies={dependencies}>
          <QueryClientProvider client={dependencies.queryClient}>
            <ThemeProvider appearance={appearance}>
              <ToastProvider>{children}</ToastProvider>
            </ThemeProvider>
          </QueryClientProvider>
        </DependenciesProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
