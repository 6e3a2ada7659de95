import { act, fireEvent, fireEventAsync, screen } from '@testing-library/react-native';

export async function fillFields(valuesByLabel) {
  for (const [label, text] of Object.entries(valuesByLabel)) {
    await fireEventAsync.changeText(screen.getByLabelText(label), text);
  }
}

/** Presses the last enabled button called `name`, which is the sheet's when one is open. */
export async function pressButton(name) {
  const buttons = await screen.findAllByRole('button', { name, disabled: false });
  // fireEventAsync would wait for the handler's request, which a test may leave pending.
  await act(async () => {
    fireEvent.press(buttons.at(-1));
  });
}
