import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { ErrorBoundary } from './components/ui/ErrorBoundary';
import { ThemeProvider } from './components/ui/ThemeProvider';
import { ToastProvider } from './components/ui/toast/ToastProvider';
import { TouchBlocker } from './components/ui/TouchBlocker';
import { ServicesContext } from './hooks/ui/useServices';
import { SessionNavigator } from './navigation/SessionNavigator';
import type { AppServices } from './services/AppServices';

/** Requires safe-area insets from an ancestor. */
export function App({ services }: { services: AppServices }): ReactNode {
  const { platform, queryClient, i18n, storageLoaded } = services;
  const [isStorageLoaded, setIsStorageLoaded] = useState(false);

  // The splash screen waits only for local storage, which holds the theme and the language.
  useEffect(() => {
    void storageLoaded.then(() => {
      setIsStorageLoaded(true);
      platform.lifecycle.hideSplashScreen();
    });
  }, [platform, storageLoaded]);
  if (!isStorageLoaded) return null;

  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>
        <I18nextProvider i18n={i18n}>
          <ThemeProvider>
            <ToastProvider>
              <ErrorBoundary onError={(error) => platform.crashReporter.reportError(error)}>
                <TouchBlocker>
                  <SessionNavigator />
                </TouchBlocker>
              </ErrorBoundary>
            </ToastProvider>
          </ThemeProvider>
        </I18nextProvider>
      </QueryClientProvider>
    </ServicesContext>
  );
}
