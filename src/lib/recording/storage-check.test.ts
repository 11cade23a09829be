import { checkStorage } from './storage-check';

it.each([
  [200e6, 86_400, 'ok'],
  [199e6, undefined, 'low'],
  [50e6, 3600, 'low'],
  [50e6, 86_400, 'insufficient'],
])('rates %d bytes for %s s as %s', (freeBytes, plannedDurationS, expectedStatus) => {
  expect(checkStorage(freeBytes, plannedDurationS).status).toBe(expectedStatus);
});
