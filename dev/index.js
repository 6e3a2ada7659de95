import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { createFakeServices } from './fakes/createFakeServices';
import { getApiUrl } from './getApiUrl';
import { applyFontScale } from './preview/applyFontScale';
import { PreviewSafeAreaProvider } from './preview/PreviewSafeAreaProvider';

const services = createFakeServices({ apiUrl: getApiUrl() });

// The debugger's console and the end-to-end tests control the fakes through this global.
globalThis.pedalumeServices = services;

function registerApp(appProps) {
  // Skia reads globalThis.CanvasKit while its modules are evaluated, so App cannot be a static import.
  const { App } = require('../app/App');
  registerRootComponent(() => <App services={services} {...appProps} />);
}

if (Platform.OS === 'web') {
  applyFontScale(globalThis.pedalumeFontScale ?? 1);
  globalThis.CanvasKitInit({ locateFile: (fileName) => `/canvaskit/${fileName}` }).then((canvasKit) => {
    globalThis.CanvasKit = canvasKit;
    registerApp({ SafeAreaProvider: PreviewSafeAreaProvider });
  });
} else {
  registerApp();
}
