import { useNavigation } from '@react-navigation/native';

import { APPEARANCE_OPTIONS, UNIT_OPTIONS } from '../../constants/profileOptions';
import { useAppearance } from '../../hooks/useAppearance';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { useUpdateProfile } from '../../hooks/useProfile';
import { useSheet } from '../../hooks/useSheet';
import { ListGroup, ListRow } from '../ListRow';
import { OptionSheet } from '../OptionSheet';
import { useErrorToast } from '../useErrorToast';
import { RowSpinner } from './RowSpinner';

function describeNotifications(permission, remindersEnabled) {
  if (!permission) return undefined;
  if (permission !== 'granted') return 'Off';
  return remindersEnabled ? 'On' : 'Reminders off';
}

function OptionRow({ title, icon, options, value, onSelect, isSaving = false }) {
  const sheet = useSheet();
  return (
    <>
      <ListRow
        title={title}
        icon={icon}
        value={options.find((option) => option.value === value).label}
        trailing={isSaving ? <RowSpinner /> : undefined}
        disabled={isSaving}
        onPress={sheet.open}
      />
      <OptionSheet {...sheet.props} title={title} options={options} value={value} onSelect={onSelect} />
    </>
  );
}

export function PreferenceRows({ member }) {
  const navigation = useNavigation();
  const { permission } = useNotificationPermission();
  const { appearance, setAppearance } = useAppearance();
  const profileUpdate = useUpdateProfile();
  const showErrorToast = useErrorToast();

  function selectUnits(units) {
    if (units !== member.units) profileUpdate.mutate({ units }, { onError: showErrorToast });
  }

  return (
    <ListGroup>
      <ListRow
        title="Notifications"
        icon="notifications-outline"
        value={describeNotifications(permission, member.remindersEnabled)}
        onPress={() => navigation.navigate('NotificationSettings')}
      />
      <OptionRow
        title="Units"
        icon="speedometer-outline"
        options={UNIT_OPTIONS}
        value={member.units}
        onSelect={selectUnits}
        isSaving={profileUpdate.isPending}
      />
      <OptionRow
        title="Appearance"
        icon="moon-outline"
        options={APPEARANCE_OPTIONS}
        value={appearance}
        onSelect={setAppearance}
      />
    </ListGroup>
  );
}
