import { registerRootComponent } from 'expo';
import type { ComponentType, ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { App } from './App';
import { startServices, type AppDependencies } from './services/AppServices';

/** `Container` encloses the app and provides its safe-area insets. */
export function startApp(
  dependencies: AppDependencies,
  Container: ComponentType<{ children: ReactNode }> = SafeAreaProvider,
): void {
  const services = startServices(dependencies);
  registerRootComponent(() => (
    <Container>
      <App services={services} />
    </Container>
  ));
}
