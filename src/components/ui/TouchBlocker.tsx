import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BlockTouchesContext } from '../../hooks/ui/useBlockTouches';
import { useServices } from '../../hooks/ui/useServices';

const DOUBLE_TAP_INTERVAL_MS = 500;

/** Keeps the second tap of a double tap on Save from pressing what lay beneath the closed form. */
export function TouchBlocker({ children }: { children: ReactNode }): ReactNode {
  const { clock } = useServices().platform;
  const [isBlocking, setIsBlocking] = useState(false);
  const blockTouches = useCallback(() => setIsBlocking(true), []);

  useEffect(() => {
    if (!isBlocking) return;
    return clock.setTimer(() => setIsBlocking(false), DOUBLE_TAP_INTERVAL_MS);
  }, [clock, isBlocking]);

  return (
    <BlockTouchesContext value={blockTouches}>
      {children}
      {/* React Native removes a view that only has layout props, unless `collapsable` is false. */}
      {isBlocking && (
        <View testID="TouchBlocker" collapsable={false} style={StyleSheet.absoluteFill} />
      )}
    </BlockTouchesContext>
  );
}
