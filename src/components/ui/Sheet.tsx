import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useMountTransition } from '../../hooks/ui/useMountTransition';
import { RADIUS, SPACING } from '../../theme/dimensions';
import { useTheme } from '../../theme/Theme';
import { FIXED_TEXT_MAX_SCALE } from '../../theme/typography';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';

interface SheetProps {
  title: string;
  /** A decorative tile before the title. */
  leading?: ReactNode;
  onClose: () => void;
  /** Gives the sheet a fixed height for a child that scrolls by itself. */
  hasList?: boolean;
  children: ReactNode;
}

/** A bottom sheet. It is open while it is mounted. */
export function Sheet({
  title,
  leading,
  onClose,
  hasList = false,
  children,
}: SheetProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const { progress, startExit } = useMountTransition();
  const translateY = progress.interpolate({ inputRange: [0, 1], outputRange: [height, 0] });
  const closeSheet = (): void => startExit(onClose);
  return (
    <Overlay label={title} justifyContent="flex-end" onClose={closeSheet}>
      <Animated.View
        style={[
          styles.sheet,
          hasList && styles.listSheet,
          {
            backgroundColor: colors.surface,
            paddingBottom: insets.bottom,
            transform: [{ translateY }],
          },
        ]}
      >
        <View style={styles.header}>
          {leading}
          <AppText
            role="heading"
            variant="heading"
            maxScale={FIXED_TEXT_MAX_SCALE}
            style={styles.title}
          >
            {title}
          </AppText>
          <IconButton icon={X} label={t('common.close')} onPress={closeSheet} />
        </View>
        {hasList ? (
          children
        ) : (
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        )}
      </Animated.View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: RADIUS.pill,
    borderTopRightRadius: RADIUS.pill,
    overflow: 'hidden',
  },
  listSheet: { height: '70%' },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.sm,
    paddingLeft: SPACING.lg,
  },
  title: { flexGrow: 1 },
  content: { gap: SPACING.md, padding: SPACING.lg, paddingTop: 0 },
});
