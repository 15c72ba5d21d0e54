import { createPhoneUrl } from './links';

it.each([
  ['0838-00-1234', 'tel:0838001234'],
  ['０８３８ー００ー１２３４', 'tel:0838001234'],
  ['TEL (0838) 00-1234（内線25）', 'tel:0838001234'],
  ['0838-00-1234 090-0000-5678', 'tel:0838001234'],
  ['0838-00-1234 9時から', 'tel:0838001234'],
  ['090 0000 5678', 'tel:09000005678'],
  ['+81 838 00 1234', 'tel:+81838001234'],
  ['なし', null],
])('createPhoneUrl(%j) is %j', (text, expected) => {
  expect(createPhoneUrl(text)).toBe(expected);
});
