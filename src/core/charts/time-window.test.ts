import { centerWindow, MIN_WINDOW_S, panWindow, zoomWindow } from './time-window';

describe('zoomWindow', () => {
  it('keeps focusS at the same position', () => {
    expect(zoomWindow({ fromS: 0, toS: 100 }, 2, 20, 100)).toEqual({ fromS: 10, toS: 60 });
  });

  it('stops at the whole measurement', () => {
    expect(zoomWindow({ fromS: 60, toS: 90 }, 0.1, 70, 100)).toEqual({ fromS: 0, toS: 100 });
  });

  it('stops at the minimum length', () => {
    expect(zoomWindow({ fromS: 0, toS: 100 }, 1000, 0, 100).toS).toBe(MIN_WINDOW_S);
  });

  it('leaves a measurement shorter than the minimum length whole', () => {
    expect(zoomWindow({ fromS: 0, toS: 2 }, 2, 1, 2)).toEqual({ fromS: 0, toS: 2 });
  });
});

describe('panWindow', () => {
  it('stops at the end of the measurement', () => {
    expect(panWindow({ fromS: 10, toS: 30 }, 500, 100)).toEqual({ fromS: 80, toS: 100 });
  });
});

describe('centerWindow', () => {
  it('puts offsetS in the middle', () => {
    expect(centerWindow({ fromS: 0, toS: 20 }, 50, 100)).toEqual({ fromS: 40, toS: 60 });
  });
});
