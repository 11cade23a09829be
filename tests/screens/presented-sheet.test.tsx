import { act, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { DeviceEventEmitter, Platform } from 'react-native';

import { Button, Screen, Sheet, Text } from '@/components/ui';

import { pressControl, renderApp } from '../support/render-app';

// The library's mock has no portal. The real sheet gets no layout here, so it never animates.
jest.mock('@gorhom/bottom-sheet', () => jest.requireActual('@gorhom/bottom-sheet/src'));

function SheetRoute() {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <Screen>
      <Button label="Open" onPress={() => setIsOpen(true)} />
      <Sheet isOpen={isOpen} title="Note" onClose={() => setIsOpen(false)}>
        <Text>Content</Text>
      </Sheet>
    </Screen>
  );
}

beforeEach(async () => {
  // The library warns that the test renderer has no native scroll view.
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  await renderApp({ initialUrl: '/subject', extraRoutes: { subject: SheetRoute } });
  await pressControl('Open');
});

afterEach(() => jest.restoreAllMocks());

const countViewsHiddenFromTalkBack = () =>
  screen.root.findAllByProps({
    importantForAccessibility: 'no-hide-descendants',
    collapsable: false,
  }).length;

it('hides the screen behind it from TalkBack', () => {
  expect(countViewsHiddenFromTalkBack()).toBeGreaterThan(0);
  expect(screen.getByText('Content')).toBeOnTheScreen();
});

it('leaves the layout of the screen behind it unchanged by the keyboard', () => {
  const eventName = Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow';

  act(() => DeviceEventEmitter.emit(eventName, { endCoordinates: { height: 300, screenY: 544 } }));

  for (const frame of screen.getAllByTestId('screen', { includeHiddenElements: true })) {
    expect(frame).toHaveStyle({ paddingBottom: 0 });
  }
});

it('leaves nothing behind when it closes before its first layout', async () => {
  await pressControl('Close');

  expect(screen.queryByText('Content', { includeHiddenElements: true })).toBeNull();
  expect(screen.getByRole('button', { name: 'Open' })).toBeOnTheScreen();
});
