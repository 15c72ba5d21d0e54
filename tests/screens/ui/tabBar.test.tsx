import { waitFor } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { launchApp, pressControl, waitForSync } from '../../support/phone/screens';
import { createSignedInPhone } from '../../support/phone/TestPhone';

it.each(['Records', 'Menu'])('scrolls %s to the top when its tab is pressed again', async (tab) => {
  await launchApp(await createSignedInPhone());
  await waitForSync();
  await pressControl(tab, 'tab');
  const scrollTo = jest.mocked(ScrollView.prototype.scrollTo).mockClear();

  await pressControl(tab, 'tab');

  await waitFor(() => expect(scrollTo).toHaveBeenCalledWith(expect.objectContaining({ y: 0 })));
});
