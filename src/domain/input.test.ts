import { formatCode, normalizeCode, parseDecimal, parseInteger } from './input';

it.each(['64.2', '64,2', '６４．２', ' 64.2 ', '６４。２'])('parseDecimal(%j) is 64.2', (text) => {
  expect(parseDecimal(text)).toBe(64.2);
});

it.each(['64.2.1', '1e2', '0x40', '-64', '6 4', ''])('parseDecimal(%j) is NaN', (text) => {
  expect(parseDecimal(text)).toBeNaN();
});

it.each(['8200', '8,200', '８，２００', '\u30008200 '])('parseInteger(%j) is 8200', (text) => {
  expect(parseInteger(text)).toBe(8200);
});

it.each(['8.200', '82,00', '8e3', ''])('parseInteger(%j) is NaN', (text) => {
  expect(parseInteger(text)).toBeNaN();
});

it.each(['w4rk 8n2p', 'W4RK-8N2P', 'Ｗ４ＲＫー８Ｎ２Ｐ', ' w4rk8n2p\n'])(
  'normalizeCode(%j) is W4RK8N2P',
  (text) => {
    expect(normalizeCode(text)).toBe('W4RK8N2P');
  },
);

it('formats a code in groups of four', () => {
  expect(formatCode('7KQ4M9XD3HTB')).toBe('7KQ4 M9XD 3HTB');
});
