import { ForgotPasswordScreen } from '../auth/ForgotPasswordScreen';
import { StudioCodeScreen } from '../auth/StudioCodeScreen';
import { ChangePasswordScreen } from './ChangePasswordScreen';
import { ChangeStudioScreen } from './ChangeStudioScreen';
import { EditProfileScreen } from './EditProfileScreen';
import { PrivacyPolicyScreen } from './PrivacyPolicyScreen';

export const profileScreens = [
  { name: 'EditProfile', component: EditProfileScreen },
  { name: 'ChangePassword', component: ChangePasswordScreen },
  { name: 'ForgotPassword', component: ForgotPasswordScreen },
  { name: 'ChangeStudio', component: ChangeStudioScreen },
  { name: 'StudioCode', component: StudioCodeScreen },
  { name: 'PrivacyPolicy', component: PrivacyPolicyScreen },
];
