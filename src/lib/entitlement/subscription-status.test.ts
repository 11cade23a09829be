import { getSubscriptionStatus } from './subscription-status';

const NOW = new Date('2027-01-10T22:00:00.000Z');
const RECENT = '2027-01-09T22:00:00.000Z';
const OLD = '2027-01-01T22:00:00.000Z';
const FUTURE = '2027-02-01T22:00:00.000Z';

describe('getSubscriptionStatus', () => {
  it.each([
    ['free', { premium: false }],
    ['active', { premium: true, checkedAt: RECENT, expiresAt: FUTURE }],
    ['ended', { premium: true, checkedAt: OLD, expiresAt: RECENT }],
    ['unconfirmed', { premium: true, checkedAt: OLD, expiresAt: FUTURE }],
  ])('returns %s for %j', (state, entitlement) => {
    expect(getSubscriptionStatus(entitlement, NOW, 'UTC').state).toBe(state);
  });

  it('gives the end date in timeZone', () => {
    const entitlement = { premium: true, checkedAt: RECENT, expiresAt: FUTURE };
    const { description } = getSubscriptionStatus(entitlement, NOW, 'Asia/Tokyo');
    expect(description).toBe('Active until 2 Feb 2027');
  });
});
