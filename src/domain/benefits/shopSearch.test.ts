import { createShopIndex, searchShops } from './shopSearch';

const INDEX = createShopIndex([
  { id: 'chain', name: 'ABC マート', benefitText: '5%引き' },
  {
    id: 'bakery',
    name: 'みなとベーカリー',
    nameEn: 'Harbour Bakery',
    municipalityId: '35204',
    benefitText: 'パン ５％引き',
  },
  {
    id: 'spa',
    name: '川辺温泉',
    nameKana: 'カワベオンセン',
    municipalityId: '35204',
    address: '萩市椿東1',
    benefitText: '100円引き',
    benefitsByTier: { ゴールド: 'タオル無料' },
  },
  { id: 'pool', name: 'あおぞらプール', municipalityId: '35202', benefitText: '100円引き' },
]);

function searchIds(searchText, municipalityId = null) {
  return searchShops(INDEX, { municipalityId, searchText }).map(({ id }) => id);
}

it.each([
  ['べーかりー', ['bakery']],
  ['ミナト', ['bakery']],
  ['ﾍﾞｰｶﾘｰ', ['bakery']],
  ['ＨＡＲＢＯＵＲ', ['bakery']],
  ['abcまーと', ['chain']],
  ['5%', ['bakery', 'chain']],
  ['おんせん', ['spa']],
  ['たおる', ['spa']],
  ['椿東', ['spa']],
  [' 100円\u3000ぷーる ', ['pool']],
  ['.*', []],
  ['undefined', []],
])('matches "%s" with %j', (searchText, expected) => {
  expect(searchIds(searchText)).toEqual(expected);
});

it('lists the shops of a municipality by reading, then those of the whole prefecture', () => {
  expect(searchIds('', '35204')).toEqual(['spa', 'bakery', 'chain']);
});
