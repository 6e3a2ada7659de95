import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { LAYOUT } from '../constants/theme';
import { renderScreen } from '../test/renderScreen';
import { Button } from './Button';
import { Screen } from './Screen';
import { useToast } from './Toast';

jest.useFakeTimers();

function PushedScreen({ navigation }) {
  const { showToast } = useToast();
  return (
    <Screen title="Settings" onBack={navigation.goBack}>
      <Button label="Save" onPress={() => showToast({ message: 'Saved' })} />
    </Screen>
  );
}

async function renderToast() {
  const context = await renderScreen(PushedScreen);
  await fireEventAsync.press(screen.getByRole('button', { name: 'Save' }));
  return context;
}

const getOverlayStyle = () => StyleSheet.flatten(screen.getByTestId('toastOverlay').props.style);

it('lies below the back row of a pushed screen', async () => {
  await renderToast();

  expect(getOverlayStyle().marginTop).toBeGreaterThanOrEqual(LAYOUT.touchTarget);
});

it("lies beside the header's two actions once a screen without a back row is focused", async () => {
  const { navigation } = await renderToast();

  await act(async () => navigation.navigate('Schedule'));

  expect(getOverlayStyle().marginRight).toBeGreaterThanOrEqual(2 * LAYOUT.touchTarget);
});
