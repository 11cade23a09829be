import { act, screen } from '@testing-library/react-native';

import { playAudio, pressStop, readOnlyMeasurement, renderLive } from '../support/live-measurement';
import { renderApp } from '../support/render-app';

it('continues a measurement when Android recreates the activity', async () => {
  const { services, unmount } = await renderLive();
  await playAudio(services, 2);
  unmount();
  act(() => services.audioInput.advance(3));

  await renderApp({ services, initialUrl: '/live' });
  await playAudio(services, 1);
  await pressStop();

  expect(await readOnlyMeasurement(services)).toMatchObject({ state: 'stopped', durationS: 6 });
  expect(screen.queryByText(/^Interrupted/)).toBeNull();
});
