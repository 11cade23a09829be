import { act, fireEvent, screen } from '@testing-library/react-native';
import { type ReactElement, useState } from 'react';
import { BackHandler, DeviceEventEmitter, Platform } from 'react-native';

import { Button, Sheet, Text } from '@/components/ui';
import { DOUBLE_TAP_INTERVAL_MS } from '@/hooks/useGuardedPress';
import { showToast } from '@/lib/toast';

import { advanceTimers, pressControl, renderApp } from '../support/render-app';

function renderRoute(Component: () => ReactElement) {
  return renderApp({ initialUrl: '/subject', extraRoutes: { subject: Component } });
}

async function tapTwice(intervalMs: number) {
  fireEvent.press(screen.getByRole('button', { name: 'Add' }));
  await advanceTimers(intervalMs);
  fireEvent.press(screen.getByRole('button', { name: 'Add' }));
}

afterEach(() => jest.restoreAllMocks());

describe('Button', () => {
  it.each([
    ['once within', DOUBLE_TAP_INTERVAL_MS - 1, 1],
    ['twice after', DOUBLE_TAP_INTERVAL_MS, 2],
  ])('counts two taps %s the double-tap interval', async (_case, intervalMs, expectedCount) => {
    const onPress = jest.fn();
    await renderRoute(() => <Button label="Add" onPress={onPress} />);

    await tapTwice(intervalMs);

    expect(onPress).toHaveBeenCalledTimes(expectedCount);
  });

  it('ignores a tap while the previous action is pending', async () => {
    const onPress = jest.fn(() => new Promise(() => {}));
    await renderRoute(() => <Button label="Add" onPress={onPress} />);

    await tapTwice(5000);

    expect(onPress).toHaveBeenCalledTimes(1);
  });

  it('counts every tap when it is repeatable', async () => {
    const onPress = jest.fn();
    await renderRoute(() => <Button label="Add" isRepeatable onPress={onPress} />);

    await tapTwice(0);

    expect(onPress).toHaveBeenCalledTimes(2);
  });
});

describe('Sheet', () => {
  async function openSheet(isDirty: boolean) {
    const onClose = jest.fn();
    await renderRoute(function SheetRoute() {
      const [isOpen, setIsOpen] = useState(false);
      return (
        <>
          <Button label="Open" onPress={() => setIsOpen(true)} />
          <Sheet isOpen={isOpen} title="Note" isDirty={isDirty} onClose={onClose}>
            <Text>Content</Text>
          </Sheet>
        </>
      );
    });
    await pressControl('Open');
    return onClose;
  }

  it('asks before it discards input', async () => {
    const onClose = await openSheet(true);

    await pressControl('Close');

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
    expect(onClose).not.toHaveBeenCalled();
  });

  it("takes Android's back button for closing itself", async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    const onClose = await openSheet(false);

    // React Native calls the newest listener first and stops at one that returns true.
    const listeners = addListener.mock.calls.map(([, listener]) => listener).reverse();
    act(() => void listeners.some((listener) => listener()));

    expect(onClose).toHaveBeenCalledTimes(1);
  });
});

describe('toast', () => {
  it('runs its action', async () => {
    const onPress = jest.fn();
    await renderApp();
    act(() => showToast({ message: 'Excluded', action: { label: 'Undo', onPress } }));

    await pressControl('Undo');

    expect(onPress).toHaveBeenCalledTimes(1);
  });

  it('disappears after its timeout', async () => {
    await renderApp();
    act(() => showToast({ message: 'Saved' }));
    expect(screen.getByText('Saved')).toBeOnTheScreen();

    await advanceTimers(3000);

    expect(screen.queryByText('Saved')).toBeNull();
  });
});

describe('Screen', () => {
  it('ends above the keyboard', async () => {
    await renderApp({ initialUrl: '/projects/new' });
    const eventName = Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow';

    act(() => DeviceEventEmitter.emit(eventName, { endCoordinates: { height: 300 } }));

    expect(screen.getByTestId('screen')).toHaveStyle({ paddingBottom: 300 });
  });
});

describe('a route that throws', () => {
  function ThrowingRoute(): never {
    throw new Error('Render failed');
  }

  it('offers a way back', async () => {
    jest.spyOn(console, 'error').mockImplementation(() => {});
    await renderRoute(ThrowingRoute);
    expect(screen.getByText('This screen stopped working')).toBeOnTheScreen();

    await pressControl('Back');

    expect(screen.getByText('No projects yet')).toBeOnTheScreen();
  });
});
