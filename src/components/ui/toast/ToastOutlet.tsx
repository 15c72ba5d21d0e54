import { NavigationContext, useIsFocused } from '@react-navigation/native';
import { createContext, useContext, type ReactNode } from 'react';

/** The current toast, or null. */
export const ToastElementContext = createContext<ReactNode>(null);

/** A separate component, because `useIsFocused` throws outside a navigator. */
function FocusedOnly({ children }: { children: ReactNode }): ReactNode {
  return useIsFocused() ? children : null;
}

/** Shows the current toast in the focused screen's own layout, so that it covers no control. */
export function ToastOutlet(): ReactNode {
  const toast = useContext(ToastElementContext);
  const isInNavigator = useContext(NavigationContext) !== undefined;
  return toast !== null && isInNavigator ? <FocusedOnly>{toast}</FocusedOnly> : toast;
}
