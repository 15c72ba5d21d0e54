import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { PreviewShell } from './panel/PreviewShell';
import { PHONE_QUERY } from './preview/PreviewControls';
import { startPreviewPhone } from './preview/startPreviewPhone';

// The shell loads this same entry in a phone-sized iframe, so that modals and window sizes are right.
if (location.search.startsWith(PHONE_QUERY)) void startPreviewPhone();
else registerRootComponent(PreviewShell);
