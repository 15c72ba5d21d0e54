import type { ReactNode } from 'react';
import { SafeAreaInsetsContext, SafeAreaProvider } from 'react-native-safe-area-context';

const PHONE_INSETS = { top: 44, right: 0, bottom: 20, left: 0 };

/** Reserves the space of a phone's status bar and home indicator. */
export function PhoneFrame({ children }: { children: ReactNode }): ReactNode {
  return (
    <SafeAreaProvider>
      <SafeAreaInsetsContext value={PHONE_INSETS}>{children}</SafeAreaInsetsContext>
    </SafeAreaProvider>
  );
}
