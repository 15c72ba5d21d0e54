import { createContext, useContext } from 'react';

export interface Toast {
  message: string;
  tone: 'success' | 'points' | 'info' | 'error';
  action?: { label: string; onPress: () => void };
}

export interface ToastControls {
  showToast: (toast: Toast) => void;
  /** Shows the translated cause of `error`. */
  showError: (error: unknown) => void;
}

export const ToastContext = createContext<ToastControls | null>(null);

export function useToast(): ToastControls {
  const controls = useContext(ToastContext);
  if (controls === null) throw new Error('useToast requires a ToastProvider ancestor');
  return controls;
}
