import { getTier } from './tier';

const ENTITLEMENT = {
  premium: true,
  checkedAt: '2027-01-10T12:00:00.000Z',
  expiresAt: '2027-02-10T12:00:00.000Z',
};

it('trusts the cached entitlement for 7 days', () => {
  expect(getTier(ENTITLEMENT, new Date('2027-01-17T12:00:00Z'))).toBe('premium');
});

it('stops trusting the cached entitlement after 7 days', () => {
  expect(getTier(ENTITLEMENT, new Date('2027-01-17T12:00:01Z'))).toBe('free');
});

it('never grants premium past expiresAt', () => {
  const entitlement = { ...ENTITLEMENT, expiresAt: '2027-01-11T12:00:00.000Z' };
  expect(getTier(entitlement, new Date('2027-01-11T12:00:00Z'))).toBe('free');
});

it('does not extend the cache when the clock is set back', () => {
  expect(getTier(ENTITLEMENT, new Date('2026-12-10T12:00:00Z'))).toBe('free');
});
