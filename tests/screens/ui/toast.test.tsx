import { screen, within } from '@testing-library/react-native';
import { KeyboardAvoidingView } from 'react-native';
import { openMenuRow } from '../../support/menu/openMenuRow';
import { pressControl } from '../../support/phone/screens';
import { createSignedInPhone } from '../../support/phone/TestPhone';
import { issueCodeOnScreen } from '../../support/transfer/transferScreens';

describe('a toast on a screen with a footer', () => {
  beforeEach(async () => {
    await openMenuRow(await createSignedInPhone(), /^Recovery code/);
    await issueCodeOnScreen();
    await pressControl('Copy');
    await screen.findByText('Code copied');
  });

  it('is not rendered by the unfocused screens', () => {
    expect(screen.getAllByText('Code copied', { includeHiddenElements: true })).toHaveLength(1);
  });

  it('is laid out between the content and the footer', () => {
    const focusedScreen = screen.UNSAFE_getAllByType(KeyboardAvoidingView).at(-1);
    const texts = within(focusedScreen).getAllByText(/^(Copy|Code copied|I have saved the code)$/);

    expect(texts.map(({ props }) => props.children)).toEqual([
      'Copy',
      'Code copied',
      'I have saved the code',
    ]);
  });
});
