import { act, fireEvent, screen } from '@testing-library/react-native';
import { type GestureType, State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { getPlotArea } from '@/core/charts/plot-area';

import { advanceTimers, settleApp } from './render-app';

const CHART_SIZE = { width: 326, height: 210 };
const DETAIL_READ_DELAY_MS = 200;

// Positions are fractions of the plot's width.
function getX(fraction: number): number {
  const plot = getPlotArea(CHART_SIZE);
  return plot.left + fraction * plot.width;
}

async function fireChartGesture(testId: string, events: object[]): Promise<void> {
  const chart = await screen.findByTestId('time-history');
  fireEvent(chart, 'layout', { nativeEvent: { layout: CHART_SIZE } });
  await settleApp();
  act(() => fireGestureHandler<GestureType>(getByGestureTestId(testId), events));
  await advanceTimers(DETAIL_READ_DELAY_MS);
  await settleApp();
}

export function tapChart(fraction: number): Promise<void> {
  return fireChartGesture(
    'chart-tap',
    [State.BEGAN, State.ACTIVE, State.END].map((state) => ({ state, x: getX(fraction) })),
  );
}

export function dragChart(fromFraction: number, toFraction: number): Promise<void> {
  return fireChartGesture('chart-drag', [
    { state: State.BEGAN, x: getX(fromFraction) },
    { state: State.ACTIVE, x: getX((fromFraction + toFraction) / 2) },
    { state: State.ACTIVE, x: getX(toFraction) },
    { state: State.END, x: getX(toFraction) },
  ]);
}

export function pinchChart(fraction: number, scale: number): Promise<void> {
  const touches = { focalX: getX(fraction), numberOfPointers: 2 };
  return fireChartGesture('chart-pinch', [
    { ...touches, state: State.BEGAN, scale: 1 },
    { ...touches, state: State.ACTIVE, scale: 1 },
    { ...touches, state: State.ACTIVE, scale },
    { ...touches, state: State.END, scale },
  ]);
}
