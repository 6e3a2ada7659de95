import Constants from 'expo-constants';
import { getCalendars } from 'expo-localization';
import { Linking, Platform } from 'react-native';

/** The clock format and the time zone are getters, because both can change while the app runs. */
export const device = {
  platform: Platform.OS,
  appVersion: Constants.expoConfig.version,
  get uses24HourClock() {
    return getCalendars()[0].uses24hourClock === true;
  },
  get timezone() {
    return getCalendars()[0].timeZone;
  },
  openSettings: () => Linking.openSettings(),
};
