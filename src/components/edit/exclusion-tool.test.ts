import type { ExcludedRange } from '@/core/records';

import { createExclusionTool, type RangeSelection } from './exclusion-tool';

const SPAN_S = 300.5;
const LORRY = { fromS: 100, toS: 200, reason: 'Lorry' };

/** Returns a tool with the first range selected and a scale of 1 s per point. */
function setUpTool(ranges: ExcludedRange[]) {
  let selection: RangeSelection = { ranges, selectedIndex: ranges.length > 0 ? 0 : undefined };
  const tool = createExclusionTool({
    ...selection,
    spanS: SPAN_S,
    window: { fromS: 0, toS: SPAN_S },
    onChange: (next) => (selection = next),
  });

  function drag(pressS: number, offsetS: number) {
    const session = tool.startDrag({ pressS, secondsPerPoint: 1 });
    session?.move({ offsetS, translationS: offsetS - pressS });
    return session;
  }

  return { tool, drag, getSelection: () => selection };
}

describe('createExclusionTool', () => {
  it('draws a range in whole seconds', () => {
    const { drag, getSelection } = setUpTool([]);
    drag(10.4, 50.6);
    expect(getSelection()).toEqual({ ranges: [{ fromS: 10, toS: 51 }], selectedIndex: 0 });
  });

  it('draws a range from right to left', () => {
    const { drag, getSelection } = setUpTool([]);
    drag(50, 10);
    expect(getSelection().ranges).toEqual([{ fromS: 10, toS: 50 }]);
  });

  it('ends a range at spanS when the finger leaves the chart', () => {
    const { drag, getSelection } = setUpTool([]);
    drag(250, 400);
    expect(getSelection().ranges).toEqual([{ fromS: 250, toS: SPAN_S }]);
  });

  it('draws no range of zero length', () => {
    const { drag, getSelection } = setUpTool([]);
    drag(10.1, 10.3);
    expect(getSelection().ranges).toEqual([]);
  });

  it('moves a handle by the distance dragged, without jumping to the finger', () => {
    const { drag, getSelection } = setUpTool([LORRY]);
    drag(215, 225);
    expect(getSelection().ranges).toEqual([{ ...LORRY, toS: 210 }]);
  });

  it('swaps the edges when one handle passes the other', () => {
    const { drag, getSelection } = setUpTool([LORRY]);
    drag(100, 240);
    expect(getSelection().ranges).toEqual([{ ...LORRY, fromS: 200, toS: 240 }]);
  });

  it('draws a second range away from the handles', () => {
    const { drag, getSelection } = setUpTool([LORRY]);
    drag(20, 40);
    expect(getSelection().ranges).toEqual([LORRY, { fromS: 20, toS: 40 }]);
  });

  it('restores the ranges when the drag is cancelled', () => {
    const { drag, getSelection } = setUpTool([LORRY]);
    drag(20, 40)?.cancel?.();
    expect(getSelection().ranges).toEqual([LORRY]);
  });

  it('selects the tapped range', () => {
    const { tool, getSelection } = setUpTool([LORRY, { fromS: 20, toS: 40 }]);
    tool.tap(30);
    expect(getSelection().selectedIndex).toBe(1);
  });
});
