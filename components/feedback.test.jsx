import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { AppText } from './AppText';
import { Banner } from './Banner';
import { Button } from './Button';
import { ErrorBoundary } from './ErrorBoundary';
import { Sheet } from './Sheet';
import { ToastProvider, useToast } from './Toast';
import { ZoneBar } from './ZoneBar';

const SETTLE_TIMEOUT_MS = 5000;

function advanceTimers() {
  return act(() => jest.advanceTimersByTimeAsync(SETTLE_TIMEOUT_MS));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('Toast', () => {
  function ToastTrigger() {
    const { showToast } = useToast();
    return <Button label="Save" onPress={() => showToast({ message: 'Saved' })} />;
  }

  function triggerToast() {
    render(<ToastTrigger />, { wrapper: ToastProvider });
    fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  }

  it('is announced to screen readers', () => {
    triggerToast();

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Saved');
  });

  it('disappears after its timeout', async () => {
    triggerToast();
    expect(screen.getByText('Saved')).toBeOnTheScreen();

    await advanceTimers();

    expect(screen.queryByText('Saved')).not.toBeOnTheScreen();
  });
});

describe('Banner', () => {
  it('announces an error to screen readers', () => {
    render(<Banner tone="danger" title="That didn't save." message="Try again." />);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith("That didn't save. Try again.");
  });
});

describe('AppText', () => {
  it('has no fixed line height while it shrinks to fit', () => {
    render(
      <AppText variant="hero" adjustsFontSizeToFit>
        247
      </AppText>,
    );

    expect(StyleSheet.flatten(screen.getByText('247').props.style)).not.toHaveProperty('lineHeight');
  });
});

describe('Sheet', () => {
  async function renderOpenSheet() {
    const props = { title: 'Pick a bike', onClose: jest.fn(), onHidden: jest.fn() };
    render(<Sheet {...props} visible />);
    await advanceTimers();
    return props;
  }

  it('calls onClose when the backdrop is pressed', async () => {
    const { onClose } = await renderOpenSheet();

    fireEvent.press(screen.getByLabelText('Close'));
    await advanceTimers();

    expect(onClose).toHaveBeenCalledTimes(1);
  });

  it('calls only onHidden when visible becomes false', async () => {
    const props = await renderOpenSheet();

    screen.rerender(<Sheet {...props} visible={false} />);
    await advanceTimers();

    expect(props.onHidden).toHaveBeenCalledTimes(1);
    expect(props.onClose).not.toHaveBeenCalled();
  });

  it('calls onHidden only after its modal has unmounted', async () => {
    const props = await renderOpenSheet();
    props.onHidden.mockImplementation(() => screen.queryByText('Pick a bike') !== null);

    screen.rerender(<Sheet {...props} visible={false} />);
    await waitFor(() => expect(props.onHidden).toHaveBeenCalled());

    expect(props.onHidden).toHaveReturnedWith(false);
  });

  it('keeps its last content during the closing animation', async () => {
    const props = await renderOpenSheet();

    screen.rerender(<Sheet {...props} title={undefined} visible={false} />);

    expect(screen.getByText('Pick a bike')).toBeOnTheScreen();
  });
});

describe('ErrorBoundary', () => {
  const renderError = new Error('render failed');

  function Content({ shouldThrow }) {
    if (shouldThrow) throw renderError;
    return <AppText>Schedule</AppText>;
  }

  function createTree({ shouldThrow, onError = jest.fn() }) {
    return (
      <ErrorBoundary onError={onError}>
        <Content shouldThrow={shouldThrow} />
      </ErrorBoundary>
    );
  }

  // React logs every error that a boundary catches.
  let consoleErrorSpy;
  beforeEach(() => {
    consoleErrorSpy = jest.spyOn(console, 'error').mockImplementation(() => {});
  });
  afterEach(() => consoleErrorSpy.mockRestore());

  it('passes a render error to onError', () => {
    const onError = jest.fn();

    render(createTree({ shouldThrow: true, onError }));

    expect(onError).toHaveBeenCalledWith(renderError, expect.anything());
  });

  it('renders its children again on retry', () => {
    render(createTree({ shouldThrow: true }));
    screen.rerender(createTree({ shouldThrow: false }));

    fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

    expect(screen.getByText('Schedule')).toBeOnTheScreen();
  });
});

describe('ZoneBar', () => {
  it.each([
    [[0, 300, 0, 100, 0], 'Heart rate zones: zone 2 75%, zone 4 25%'],
    [[0, 0, 0, 0, 0], 'No heart rate zones recorded'],
  ])('summarises %j as "%s"', (zoneSeconds, expectedLabel) => {
    render(<ZoneBar zoneSeconds={zoneSeconds} />);

    expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
  });
});
