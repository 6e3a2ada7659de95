import { ConnectHeartRateScreen } from './ConnectHeartRateScreen';
import { PrivacyScreen } from './PrivacyScreen';

export const liveScreens = [
  { name: 'ConnectHeartRate', component: ConnectHeartRateScreen },
  { name: 'Privacy', component: PrivacyScreen },
];
