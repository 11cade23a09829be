import { findSupportedModel } from './catalogue';
import { getBuiltInFullScaleDb, getClass1SetFullScaleDb, getUmikFullScaleDb } from './sensitivity';

const INTERFACE_NAME = '485B39 200159807943590799265210723';

describe('findSupportedModel', () => {
  it.each([
    ['Umik-1  Gain: 18dB', 'usbClass2'],
    ['UMIK-1', 'usbClass2'],
    ['USB-Audio - umik 1', 'usbClass2'],
    [INTERFACE_NAME, 'class1Set'],
    ['USB-Audio - 485b39', 'class1Set'],
  ])('detects "%s" as %s', (inputName, expectedKind) => {
    expect(findSupportedModel(inputName)?.kind).toBe(expectedKind);
  });

  it.each(['UMIK-2', 'UMIK-16', 'USB Audio Device'])('does not support "%s"', (inputName) => {
    expect(findSupportedModel(inputName)).toBeUndefined();
  });
});

describe('getClass1SetFullScaleDb', () => {
  it.each([
    ["channel 1's counts", { inputName: INTERFACE_NAME, channelIndex: 0 }, 140.473],
    ["channel 2's counts", { inputName: INTERFACE_NAME, channelIndex: 1 }, 140.42],
    ['a name whose date is cut short', { inputName: INTERFACE_NAME.slice(0, -3) }, 140.473],
    ['format 3 counts', { inputName: '485B39 300159800400000040000210723' }, 140.412],
    ['10.4 V when the digits are missing', { inputName: '485B39' }, 140.341],
    ['10.4 V when the counts are zero', { inputName: '485B39 200159800000000000000' }, 140.341],
    ['the entered sensitivity', { inputName: INTERFACE_NAME, sensitivityMvPa: 25 }, 146.494],
  ])('uses %s', (_, values, expectedDb) => {
    expect(getClass1SetFullScaleDb({ channelIndex: 0, ...values })).toBeCloseTo(expectedDb, 2);
  });
});

describe('getUmikFullScaleDb', () => {
  it.each([
    ['18 dB of gain when the name has none', { inputName: 'UMIK-1' }, 124],
    ['the gain in the name', { inputName: 'Umik-1  Gain: 12dB' }, 130],
    ['a gain of 0 dB', { inputName: 'Umik-1  Gain:  0dB' }, 142],
    ['the Sens Factor', { inputName: 'Umik-1  Gain: 18dB', sensFactorDb: -0.545 }, 124.545],
  ])('uses %s', (_, values, expectedDb) => {
    expect(getUmikFullScaleDb({ channelIndex: 0, ...values })).toBeCloseTo(expectedDb, 3);
  });
});

describe('getBuiltInFullScaleDb', () => {
  it.each([
    ['androidUnprocessed', 130],
    ['androidVoiceRecognition', 112.35],
    ['iosMeasurement', 107],
    [undefined, undefined],
  ] as const)('maps source %s to %s', (builtInSource, expectedDb) => {
    expect(getBuiltInFullScaleDb({ inputName: '', channelIndex: 0, builtInSource })).toBe(
      expectedDb,
    );
  });
});
