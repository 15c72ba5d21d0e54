import { openSettings, openURL } from 'expo-linking';
import { Platform } from 'react-native';
import { openCalendarForm } from './calendarForm';
import type { SystemLinks } from './PlatformServices';

const MAP_SEARCH_URL = Platform.OS === 'ios' ? 'https://maps.apple.com/' : 'geo:0,0';

async function openUrl(url: string): Promise<void> {
  await openURL(url);
}

export const systemLinks: SystemLinks = {
  openAppSettings: openSettings,
  openUrl,
  openCalendarForm,
  openMap: (query) => openUrl(`${MAP_SEARCH_URL}?q=${encodeURIComponent(query)}`),
};
