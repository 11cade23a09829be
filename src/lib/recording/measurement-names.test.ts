import { findUnusedName } from './measurement-names';

describe('findUnusedName', () => {
  it('keeps an unused name', () => {
    expect(findUnusedName('Gatehouse', ['Yard'])).toBe('Gatehouse');
  });

  it.each([
    ['Gatehouse', 'Gatehouse 2'],
    ['Position 9', 'Position 10'],
    ['MP07', 'MP08'],
    ['12', '13'],
    ['Height 1.5', 'Height 1.5 2'],
    ['Night 23:00', 'Night 23:00 2'],
  ])('follows "%s" with "%s"', (name, expectedName) => {
    expect(findUnusedName(name, [name])).toBe(expectedName);
  });

  it('skips numbers that are in use', () => {
    expect(findUnusedName('Press 1', ['Press 1', 'Press 2', 'Press 3'])).toBe('Press 4');
  });

  it('stays within 80 characters', () => {
    const name = 'x'.repeat(80);
    expect(findUnusedName(name, [name])).toBe(`${'x'.repeat(78)} 2`);
  });
});
