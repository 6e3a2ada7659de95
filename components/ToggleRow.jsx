import { StyleSheet, Switch, View } from 'react-native';
import { useDependencies } from '../context/DependenciesContext';
import { useTheme } from '../context/ThemeContext';
import { ListRow } from './ListRow';

/** The whole row is the switch, so it is one touch target and one screen-reader element. */
export function ToggleRow({ title, subtitle, icon, value, onValueChange, disabled = false }) {
  const { colors } = useTheme();
  const { haptics } = useDependencies().services;

  function toggleValue() {
    haptics.signalSelection();
    onValueChange(!value);
  }

  return (
    <ListRow
      role="switch"
      aria-label={title}
      aria-checked={value}
      accessibilityHint={subtitle}
      title={title}
      subtitle={subtitle}
      icon={icon}
      disabled={disabled}
      pressedScale={1}
      onPress={toggleValue}
      trailing={
        <View aria-hidden style={styles.indicator}>
          <Switch
            value={value}
            disabled={disabled}
            trackColor={{ false: colors.muted, true: colors.accent }}
            thumbColor={colors.switchThumb}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  indicator: { pointerEvents: 'none' },
});
