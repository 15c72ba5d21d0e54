import { parseTime, parseTimeRange } from './timeCells';

it.each([
  ['9:05', '09:05'],
  ['01:30', '01:30'],
  ['午前4時', '04:00'],
  ['１３：３０', '13:30'],
  ['13:30:00', '13:30'],
  ['13時', '13:00'],
  ['午後1時半', '13:30'],
  ['午後0時15分', '12:15'],
  ['正午', '12:00'],
  ['1:30 PM', '13:30'],
  ['12:30 AM', '00:30'],
  ['0.5625', '13:30'],
  ['24:00', '24:00'],
])('reads %s as %s', (text, expected) => {
  expect(parseTime(text)).toBe(expected);
});

it.each(['13', '13.30', '24:01', '9:60', '午前12時', '10:00\n13:30', '17:00（最終入館16:30）'])(
  'refuses %j',
  (text) => {
    expect(() => parseTime(text)).toThrow('Write one time');
  },
);

it.each([
  ['13:30〜15:00', '15:00'],
  ['13:30-15:00', '15:00'],
  ['午後1時30分から3時まで', '15:00'],
  ['13:30～', undefined],
])('reads the range %s', (text, endTime) => {
  expect(parseTimeRange(text)).toEqual({ startTime: '13:30', endTime });
});

it.each(['1:30', '10時〜3時', '6:30〜8:00 PM'])('refuses the ambiguous time %s', (text) => {
  expect(() => parseTimeRange(text)).toThrow('before or after noon');
});
