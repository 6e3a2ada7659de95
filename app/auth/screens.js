import { SignInScreen } from './SignInScreen';
import { StudioPickerScreen } from './StudioPickerScreen';

export const signedOutScreens = [{ name: 'SignIn', component: SignInScreen }];

export const studioSelectionScreens = [{ name: 'StudioPicker', component: StudioPickerScreen }];

export const firstRunScreens = [];
