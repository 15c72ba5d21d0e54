import { render } from '@testing-library/react-native';
import { Pressable, Switch, TextInput } from 'react-native';
import { listUnlabelledControls } from '../../support/audits/listUnlabelledControls';

it.each([
  ['a Pressable without a label', <Pressable role="button" onPress={jest.fn()} />, 1],
  ['a Pressable without a role', <Pressable aria-label="Save" onPress={jest.fn()} />, 1],
  ['a TextInput without a label', <TextInput />, 1],
  ['a Switch without a label', <Switch />, 1],
  ['a labelled button', <Pressable role="button" aria-label="Save" onPress={jest.fn()} />, 0],
])('counts the unlabelled controls in %s', (_, element, expectedCount) => {
  expect(listUnlabelledControls(render(element).toJSON())).toHaveLength(expectedCount);
});
