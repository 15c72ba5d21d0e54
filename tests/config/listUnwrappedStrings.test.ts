import { listUnwrappedStrings } from '../support/audits/listUnwrappedStrings';

it.each([
  ['a space in a View', { type: 'View', children: [' '] }, [' ']],
  ['a string in a Text', { type: 'View', children: [{ type: 'Text', children: ['Save'] }] }, []],
  ['an empty View', { type: 'View', children: null }, []],
])('checks %s', (_, tree, expected) => {
  expect(listUnwrappedStrings(tree)).toEqual(expected);
});
