import { act, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { renderLive } from '../support/live-measurement';
import { fillField, pressControl } from '../support/render-app';

function resizeWindow(width: number, height: number): void {
  act(() => Dimensions.set({ window: { ...Dimensions.get('window'), width, height } }));
}

it('keeps the class badge at 320 x 568', async () => {
  await renderLive();
  resizeWindow(320, 568);
  expect(screen.getByText('Indicative')).toBeOnTheScreen();
});

it('keeps a note that is being typed through a rotation', async () => {
  await renderLive();
  await pressControl('Note');
  await fillField('Note text', 'Gate opens');
  resizeWindow(844, 390);
  expect(screen.getByLabelText('Note text')).toHaveDisplayValue('Gate opens');
});
