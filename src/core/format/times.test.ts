import { execFileSync } from 'node:child_process';

import { formatTime } from './times';

it.each([
  ['2027-01-10T22:00:42Z', 'Asia/Kolkata', '03:30:42'],
  ['2027-01-10T22:00:42Z', 'America/St_Johns', '18:30:42'],
  ['2027-10-31T00:30:00Z', 'Europe/London', '01:30:00'],
  ['2027-10-31T01:30:00Z', 'Europe/London', '01:30:00'],
])('formats %s in %s as %s', (instant, timeZone, expected) => {
  expect(formatTime(instant, timeZone, 'second')).toBe(expected);
});

it("formats a site's time of day that the phone's own zone skips", () => {
  // Jest cannot change its time zone. London has no 01:30 on 28 March 2027.
  const script = `const { formatTime } = require('./src/core/format/times');
    process.stdout.write(formatTime('2027-03-28T05:30:00Z', 'America/New_York', 'minute'));`;
  const output = execFileSync(process.execPath, ['--import', 'tsx', '--eval', script], {
    env: { ...process.env, TZ: 'Europe/London' },
    encoding: 'utf8',
  });
  expect(output).toBe('01:30');
});
