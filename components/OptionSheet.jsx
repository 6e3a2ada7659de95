import { useDependencies } from '../context/DependenciesContext';
import { Icon } from './Icon';
import { ListGroup, ListRow } from './ListRow';
import { Sheet } from './Sheet';

/**
 * A single choice among `options` (`{ value, label, description?, icon?, isDestructive? }`); a choice calls
 * `onSelect(value)` and `onClose()`. Without `value` it is a menu of actions.
 */
export function OptionSheet({ options, value, onSelect, onClose, ...sheetProps }) {
  const { haptics } = useDependencies().services;
  const isMenu = value === undefined;

  function selectOption(option) {
    haptics.signalSelection();
    onSelect(option.value);
    onClose();
  }

  function getRadioProps(isSelected) {
    return {
      role: 'radio',
      'aria-checked': isSelected,
      trailing: (
        <Icon
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          size={22}
          color={isSelected ? 'accent' : 'textSecondary'}
        />
      ),
    };
  }

  return (
    <Sheet {...sheetProps} onClose={onClose}>
      <ListGroup role={isMenu ? undefined : 'radiogroup'}>
        {options.map((option) => (
          <ListRow
            key={String(option.value)}
            title={option.label}
            subtitle={option.description}
            icon={option.icon}
            isDestructive={option.isDestructive}
            showChevron={false}
            onPress={() => selectOption(option)}
            {...(!isMenu && getRadioProps(option.value === value))}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
