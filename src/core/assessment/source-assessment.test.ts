import { assessSource } from './source-assessment';

it('returns 57.25 dB for 58 dB over a residual of 50 dB', () => {
  expect(assessSource({ totalDb: 58, residualDb: 50 })).toMatchObject({
    specificDb: expect.closeTo(57.25, 2),
    isUpperBound: false,
  });
});

it.each([
  [52, 50],
  [33.2, 30.2],
  [48, 50],
  [40, 50],
])('returns the total as an upper bound for %d dB over %d dB', (totalDb, residualDb) => {
  expect(assessSource({ totalDb, residualDb })).toMatchObject({
    specificDb: totalDb,
    isUpperBound: true,
  });
});

it('corrects a difference just above 3 dB', () => {
  expect(assessSource({ totalDb: 53.01, residualDb: 50 }).specificDb).toBeCloseTo(50, 2);
});

it('adds the character correction for the rating level', () => {
  const { ratingDb } = assessSource({ totalDb: 58, residualDb: 50, characterCorrectionDb: 4 });
  expect(ratingDb).toBeCloseTo(61.25, 2);
});

it("compares the rating level with the residual's L90", () => {
  const input = { totalDb: 58, residualDb: 50, residualL90Db: 45, characterCorrectionDb: 4 };
  expect(assessSource(input).excessDb).toBeCloseTo(16.25, 2);
});

it("has no excess without the residual's L90", () => {
  expect(assessSource({ totalDb: 58, residualDb: 50 }).excessDb).toBeUndefined();
});
