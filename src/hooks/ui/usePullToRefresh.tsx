import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useTheme } from '../../theme/Theme';
import { useToast } from './useToast';

/** Returns the `refreshControl` of a scroll view or list, or undefined without `onRefresh`. */
export function usePullToRefresh(
  onRefresh: (() => Promise<unknown>) | undefined,
): ReactElement<RefreshControlProps> | undefined {
  const { colors } = useTheme();
  const { showError } = useToast();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (onRefresh === undefined) return undefined;

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={() => {
        setIsRefreshing(true);
        onRefresh()
          .catch(showError)
          .finally(() => setIsRefreshing(false));
      }}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
    />
  );
}
