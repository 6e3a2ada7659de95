import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useState } from 'react';

import { ErrorBoundary } from '../components/ErrorBoundary';
import { FONT_ASSETS } from '../constants/fonts';
import { useDependencies } from '../context/DependenciesContext';
import { useTheme } from '../context/ThemeContext';
import { useSessionStatus } from '../hooks/useSession';
import { AppProviders } from './AppProviders';
import { createDependencies } from './createDependencies';
import { AppNavigation } from './navigation/AppNavigation';

function AppContent() {
  const { splashScreen, crashReporter } = useDependencies().services;
  const { isDark, colors } = useTheme();
  const sessionStatus = useSessionStatus();
  // A font that fails to load falls back to the system's, which is better than an endless splash screen.
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const isReady = sessionStatus !== 'restoring' && (areFontsLoaded || Boolean(fontError));

  useEffect(() => {
    if (isReady) splashScreen.hide();
  }, [isReady, splashScreen]);

  // The root view shows behind screen transitions and the keyboard.
  useEffect(() => {
    setBackgroundColorAsync(colors.background);
  }, [colors.background]);

  if (!isReady) return null;
  return (
    <>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <ErrorBoundary onError={(error) => crashReporter.recordError(error)}>
        <AppNavigation />
      </ErrorBoundary>
    </>
  );
}

export function App({ services, SafeAreaProvider }) {
  const [dependencies] = useState(() => createDependencies(services));

  useEffect(() => {
    const stop = dependencies.start();
    dependencies.restore();
    return stop;
  }, [dependencies]);

  return (
    <AppProviders dependencies={dependencies} SafeAreaProvider={SafeAreaProvider}>
      <AppContent />
    </AppProviders>
  );
}
