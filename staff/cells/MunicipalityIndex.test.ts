import { municipalities } from '../../dev/seed/municipalities.json';
import { MunicipalityIndex } from './MunicipalityIndex';

const index = new MunicipalityIndex(municipalities);

it.each([
  ['35204', '35204'],
  ['３５２０４７', '35204'],
  ['萩市', '35204'],
  ['山口県 萩市', '35204'],
  ['阿武郡阿武町', '35502'],
  ['350001', 'all'],
  ['山口県', 'all'],
  ['ALL', 'all'],
  ['352040', undefined],
  ['340006', undefined],
  ['萩市・長門市', undefined],
])('finds for %s the id %s', (text, expected) => {
  expect(index.findId(text)).toBe(expected);
});

it('finds a code whose leading zero was dropped', () => {
  const hokkaido = new MunicipalityIndex([{ id: '01100', name: '札幌市', population: 1 }]);
  expect(hokkaido.findId('11002')).toBe('01100');
});

it.each([
  ['〒758-0000 山口県萩市江向1-1', '35204'],
  ['山口市小郡下郷1', '35203'],
  ['山口県大島郡周防大島町小松1', '35305'],
  ['茨城県高萩市本町1', undefined],
  ['広島市中区1 萩市物産館', undefined],
])('finds for the address %s the id %s', (address, expected) => {
  expect(index.findIdByAddress(address)).toBe(expected);
});

it('does not match a city of the same name in another prefecture', () => {
  const hiroshima = new MunicipalityIndex([{ id: '34208', name: '府中市', population: 1 }]);
  expect(hiroshima.findIdByAddress('東京都府中市宮西町1')).toBeUndefined();
});
