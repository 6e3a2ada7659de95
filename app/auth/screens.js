import { PrivacyPolicyScreen } from '../profile/PrivacyPolicyScreen';
import { CreateAccountScreen } from './CreateAccountScreen';
import { FirstRunScreen } from './FirstRunScreen';
import { ForgotPasswordScreen } from './ForgotPasswordScreen';
import { SignInScreen } from './SignInScreen';
import { StudioCodeScreen } from './StudioCodeScreen';
import { StudioPickerScreen } from './StudioPickerScreen';

export const signedOutScreens = [
  { name: 'SignIn', component: SignInScreen },
  { name: 'CreateAccount', component: CreateAccountScreen },
  { name: 'ForgotPassword', component: ForgotPasswordScreen },
  { name: 'PrivacyPolicy', component: PrivacyPolicyScreen },
];

export const studioSelectionScreens = [
  { name: 'StudioPicker', component: StudioPickerScreen },
  { name: 'StudioCode', component: StudioCodeScreen },
];

export const firstRunScreens = [{ name: 'FirstRun', component: FirstRunScreen }];
