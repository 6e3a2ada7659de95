import { ActivityIndicator } from 'react-native';

import { useTheme } from '../../context/ThemeContext';

/** Replaces a ListRow's chevron while its action runs. */
export function RowSpinner() {
  return <ActivityIndicator color={useTheme().colors.textSecondary} />;
}
