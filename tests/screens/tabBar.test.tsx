import { waitFor } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { launchApp, press, waitForSync } from '../support/screens';
import { createSignedInPhone } from '../support/TestPhone';

it.each(['Records', 'Menu'])('scrolls %s to the top when its tab is pressed again', async (tab) => {
  await launchApp(await createSignedInPhone());
  await waitForSync();
  await press(tab, 'tab');
  const scrollTo = jest.mocked(ScrollView.prototype.scrollTo).mockClear();

  await press(tab, 'tab');

  await waitFor(() => expect(scrollTo).toHaveBeenCalledWith(expect.objectContaining({ y: 0 })));
});
