import { act, screen } from '@testing-library/react-native';
import uniq from 'lodash/uniq';
import type { ReactTestInstance } from 'react-test-renderer';

import { createTone } from '../../dev/stand-ins';
import { playAudio, renderLive } from '../support/live-measurement';
import { pressControl } from '../support/render-app';

/**
 * Returns the names of the components that started a render during action. A component that
 * renders gives its children new props objects, so it is the topmost parent of such a child.
 */
async function findRenderedComponents(action: () => Promise<void>): Promise<string[]> {
  const instances = screen.UNSAFE_root.findAll(() => true);
  const previousProps = new Map(instances.map((instance) => [instance, instance.props]));
  await action();

  function findRenderRoots(instance: ReactTestInstance): string[] {
    const children = instance.children.filter((child) => typeof child !== 'string');
    const hasRendered = children.some((child) => previousProps.get(child) !== child.props);
    if (!hasRendered) return children.flatMap(findRenderRoots);
    return [typeof instance.type === 'string' ? instance.type : instance.type.name];
  }
  return uniq(findRenderRoots(screen.UNSAFE_root)).sort();
}

/** Measures 1.5 s, then raises the level so that the next block changes every live value. */
async function renderRisingLevel() {
  const { services } = await renderLive();
  await playAudio(services, 1.5);
  services.audioInput.signal = createTone(80);
  return services;
}

it('renders only the level bar for one block', async () => {
  const services = await renderRisingLevel();
  expect(await findRenderedComponents(() => playAudio(services, 0.125))).toEqual(['Segments']);
});

it('renders only the components with live values for 0.5 s of blocks', async () => {
  const services = await renderRisingLevel();
  expect(await findRenderedComponents(() => playAudio(services, 0.5))).toEqual([
    'ElapsedTime',
    'LevelReadout',
    'LiveGraph',
    'RunningValues',
    'Segments',
  ]);
});

it('renders only the figures of the banner on another screen', async () => {
  const services = await renderRisingLevel();
  await pressControl('Minimise, keep measuring');
  expect(await findRenderedComponents(() => playAudio(services, 0.5))).toEqual(['LiveFigures']);
});

it('renders nothing while the app is in the background', async () => {
  const services = await renderRisingLevel();
  act(() => services.appLifecycle.setInBackground(true));
  expect(await findRenderedComponents(() => playAudio(services, 3))).toEqual([]);
});
