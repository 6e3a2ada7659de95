import { Platform } from 'react-native';

/** The clock format and time zone start from the runtime's locale. */
export function createFakeDevice() {
  const { hour12, timeZone } = new Intl.DateTimeFormat(undefined, { hour: 'numeric' }).resolvedOptions();
  const device = {
    platform: Platform.OS === 'android' ? 'android' : 'ios',
    uses24HourClock: !hour12,
    timezone: timeZone,
    appVersion: '1.0.0',
    openSettings() {
      device.openSettingsCount += 1;
    },

    openSettingsCount: 0,
    setUses24HourClock(uses24HourClock) {
      device.uses24HourClock = uses24HourClock;
    },
  };
  return device;
}
