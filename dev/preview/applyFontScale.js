import { Dimensions } from 'react-native';

// react-native-web drops `allowFontScaling`, so icons and `fixedSize` AppText are matched by font and test ID.
const FIXED_SIZE_SELECTOR = '[style*="font-family: ionicons"], [data-testid="fixedSizeText"]';

/**
 * Multiplies the font size and line height of text and inputs by `fontScale`, as a phone's text size setting does.
 * Chromium applies `text-size-adjust` only while it emulates a mobile device.
 */
export function applyFontScale(fontScale) {
  const style = globalThis.document.createElement('style');
  style.textContent = `
    body { text-size-adjust: ${fontScale * 100}%; }
    ${FIXED_SIZE_SELECTOR} { text-size-adjust: 100%; }
  `;
  globalThis.document.head.append(style);

  // A browser always reports a scale of 1. This listener is added first, so it runs before those of components.
  Object.assign(Dimensions.get('window'), { fontScale });
  Dimensions.addEventListener('change', ({ window }) => Object.assign(window, { fontScale }));
}
