import { render, screen } from '@testing-library/react-native';
import { Touchable } from './Touchable';

it.each([
  ['radio', { 'aria-checked': true }],
  ['checkbox', { 'aria-checked': true }],
  ['tab', { 'aria-selected': true }],
])('exposes an active %s as a selected button', (role, state) => {
  render(<Touchable label="Walk" role={role} {...state} />);
  expect(screen.getByRole('button').props.accessibilityState).toEqual({ selected: true });
});
