import { addEventListener, getInitialURL } from 'expo-linking';
import type { IncomingLinks } from './PlatformServices';

export const incomingLinks: IncomingLinks = {
  getLaunchUrl: getInitialURL,
  subscribe(listener) {
    const subscription = addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
};
