import { fireEvent, render, screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { DependenciesProvider } from '../context/DependenciesContext';
import { Button } from './Button';
import { FormField } from './FormField';
import { SegmentedControl } from './SegmentedControl';
import { TextField } from './TextField';
import { ToggleRow } from './ToggleRow';

function renderControl(element) {
  const services = { haptics: { signalSelection: jest.fn() } };
  render(<DependenciesProvider dependencies={{ services }}>{element}</DependenciesProvider>);
}

describe('Button', () => {
  it.each([
    ['enabled', {}, 1],
    ['loading', { loading: true }, 0],
    ['disabled', { disabled: true }, 0],
  ])('when %s with %j, calls onPress %i times for a press', (_state, props, expectedCallCount) => {
    const onPress = jest.fn();
    renderControl(<Button label="Book" onPress={onPress} {...props} />);

    fireEvent.press(screen.getByText('Book'));

    expect(onPress).toHaveBeenCalledTimes(expectedCallCount);
  });
});

describe('SegmentedControl', () => {
  const options = [
    { value: 4, label: '4W' },
    { value: 12, label: '12W' },
  ];

  it('reports the value of the pressed option', () => {
    const onChange = jest.fn();
    renderControl(<SegmentedControl label="Range" options={options} value={4} onChange={onChange} />);

    fireEvent.press(screen.getByRole('radio', { name: '12W', checked: false }));

    expect(onChange).toHaveBeenCalledWith(12);
  });
});

describe('ToggleRow', () => {
  it('reports the inverted value when the row is pressed', () => {
    const onValueChange = jest.fn();
    renderControl(<ToggleRow title="Incognito" value onValueChange={onValueChange} />);

    fireEvent.press(screen.getByRole('switch', { name: 'Incognito', checked: true }));

    expect(onValueChange).toHaveBeenCalledWith(false);
  });
});

describe('TextField', () => {
  it('reveals a password on request', () => {
    renderControl(<TextField label="Password" isPassword />);
    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true);

    fireEvent.press(screen.getByRole('button', { name: 'Show password' }));

    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
  });
});

describe('FormField', () => {
  function WeightForm() {
    const { control, setError } = useForm({ defaultValues: { weight: '' } });
    return (
      <FormField
        control={control}
        name="weight"
        label="Weight"
        onSubmitEditing={() => setError('weight', { message: 'Too low' })}
      />
    );
  }

  it('shows the field error and keeps the typed text', async () => {
    renderControl(<WeightForm />);

    fireEvent.changeText(screen.getByLabelText('Weight'), '20');
    fireEvent(screen.getByLabelText('Weight'), 'submitEditing');

    expect(await screen.findByText('Too low')).toBeOnTheScreen();
    expect(screen.getByLabelText('Weight')).toHaveDisplayValue('20');
  });
});
