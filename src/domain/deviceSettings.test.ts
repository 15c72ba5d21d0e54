import { execFileSync } from 'node:child_process';

const SCRIPT = `
  const { getTrailingRange, listDates, toDateKey } = require('./src/domain/dates.ts');
  const today = toDateKey(Date.parse('2027-01-08T15:30:00Z'));
  process.stdout.write(listDates(getTrailingRange(today, 3)).join());
`;

// A process reads its zone and its calendar once, so each setting needs a new process.
it.each([
  ['the Tokyo zone', { TZ: 'Asia/Tokyo' }],
  ['the Honolulu zone', { TZ: 'Pacific/Honolulu' }],
  ['the Japanese era calendar', { LC_ALL: 'ja-JP-u-ca-japanese' }],
])('gives Gregorian Japan-time date keys under %s', (_, settings) => {
  const output = execFileSync(process.execPath, ['--require', 'tsx/cjs', '--eval', SCRIPT], {
    env: { ...process.env, ...settings },
    encoding: 'utf8',
  });
  expect(output).toBe('2027-01-07,2027-01-08,2027-01-09');
});
