import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SECOND_MS } from '../../domain/dates';
import { useServices } from '../../hooks/ui/useServices';
import { SCREEN_GUTTER, SPACING } from '../../theme/dimensions';
import { useTheme } from '../../theme/Theme';
import { ProgressBar } from '../ui/ProgressBar';
import { Skeleton } from '../ui/Skeleton';

const LOAD_TIMEOUT_MS = 15 * SECOND_MS;

export type PageFailure = 'loadError' | 'timeout';

interface WebPageLoaderProps {
  url: string;
  onFailure: (failure: PageFailure) => void;
}

/** Makes one attempt to load `url`, and covers the web view's white background meanwhile. */
export function WebPageLoader({ url, onFailure }: WebPageLoaderProps): ReactNode {
  const { colors } = useTheme();
  const { clock, views } = useServices().platform;
  const [progress, setProgress] = useState(0);
  const [isLoaded, setIsLoaded] = useState(false);
  const reportTimeout = useEffectEvent(() => onFailure('timeout'));

  useEffect(() => {
    if (isLoaded) return;
    return clock.setTimer(() => reportTimeout(), LOAD_TIMEOUT_MS);
  }, [clock, isLoaded]);

  return (
    <View style={styles.page}>
      <views.WebPageView
        url={url}
        onProgress={setProgress}
        onLoad={() => setIsLoaded(true)}
        onError={() => onFailure('loadError')}
      />
      {!isLoaded && (
        <View
          style={[StyleSheet.absoluteFill, styles.cover, { backgroundColor: colors.background }]}
        >
          <ProgressBar progress={progress} color="bloodPressure" />
          <Skeleton blocks={['hero', 'card']} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // A web page has its own margins.
  page: { flex: 1, marginHorizontal: -SCREEN_GUTTER },
  cover: { gap: SPACING.md, paddingHorizontal: SCREEN_GUTTER, overflow: 'hidden' },
});
