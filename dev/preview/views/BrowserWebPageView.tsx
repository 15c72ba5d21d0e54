import { useEffect, useEffectEvent, type ReactNode } from 'react';
import type { WebPageViewProps } from '../../../src/platform/views/NativeViews';
import { readSimulatorState } from '../simulatorStorage';

/** An iframe does not load through `fetch`, so this view applies the simulated network itself. */
export function BrowserWebPageView({ url, onLoad, onError }: WebPageViewProps): ReactNode {
  const { network } = readSimulatorState();
  const reportError = useEffectEvent(onError);
  useEffect(() => {
    if (network === 'offline') reportError();
  }, [network]);

  if (network !== 'online') return null;
  return <iframe title={url} src={url} onLoad={onLoad} style={{ flex: 1, border: 0 }} />;
}
