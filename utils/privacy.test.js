import { createPrivacySettings } from '../test/liveFactories';
import { describePrivacy } from './privacy';

it.each([
  ['Display name only', {}],
  ['Incognito', { incognito: true, showRealName: true }],
  ['Incognito', { showOnLeaderboard: false, showPhoto: true }],
  ['Real name, photo', { showRealName: true, showPhoto: true }],
  ['Display name, metrics', { showMetricsOnScreen: true }],
  ['Everything', { showRealName: true, showPhoto: true, showMetricsOnScreen: true }],
])('describes "%s" for %j', (expectedText, toggles) => {
  expect(describePrivacy(createPrivacySettings(toggles))).toBe(expectedText);
});
