import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useDependencies } from '../../context/DependenciesContext';
import { formatCount } from '../../utils/format';
import { countFilters, EMPTY_FILTERS, listFilterOptions } from '../../utils/schedule';
import { Button } from '../Button';
import { Chip } from '../Chip';
import { SectionHeader } from '../SectionHeader';
import { Sheet } from '../Sheet';

function FilterGroup({ title, options, values, onChange }) {
  const { haptics } = useDependencies().services;

  function toggleValue(value) {
    haptics.signalSelection();
    onChange(values.includes(value) ? values.filter((other) => other !== value) : [...values, value]);
  }

  if (options.length === 0) return null;
  return (
    <View>
      <SectionHeader title={title} />
      <View style={styles.chips}>
        {options.map(({ value, label }) => (
          <Chip
            key={value}
            role="checkbox"
            aria-checked={values.includes(value)}
            label={label}
            tone={values.includes(value) ? 'primary' : 'neutral'}
            onPress={() => toggleValue(value)}
            style={styles.chip}
          />
        ))}
      </View>
    </View>
  );
}

/** Offers the class types and instructors of `classes`. A change applies at once; `matchCount` is its effect. */
export function FilterSheet({ visible, classes, filters, matchCount, onChange, onClose }) {
  const options = listFilterOptions(visible ? classes : []);
  const getGroupProps = (field) => ({
    options: options[field],
    values: filters[field],
    onChange: (values) => onChange({ ...filters, [field]: values }),
  });

  return (
    <Sheet
      visible={visible}
      title="Filter classes"
      message={classes.length === 0 ? 'There are no classes to filter yet.' : undefined}
      onClose={onClose}
      footer={
        <View style={styles.buttons}>
          <Button
            label="Clear"
            variant="secondary"
            disabled={countFilters(filters) === 0}
            onPress={() => onChange(EMPTY_FILTERS)}
          />
          <Button
            label={matchCount > 0 ? `Show ${formatCount(matchCount, 'class', 'classes')}` : 'Done'}
            onPress={onClose}
            style={styles.mainButton}
          />
        </View>
      }
    >
      <FilterGroup title="Class type" {...getGroupProps('classTypes')} />
      <FilterGroup title="Instructor" {...getGroupProps('instructorIds')} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm, marginTop: SPACING.xs },
  chip: { maxWidth: '100%' },
  buttons: { flexDirection: 'row', gap: SPACING.sm },
  mainButton: { flex: 1, paddingHorizontal: SPACING.sm },
});
