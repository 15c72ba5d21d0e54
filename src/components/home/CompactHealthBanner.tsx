import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/dimensions';
import { useTheme } from '../../theme/Theme';
import { Card } from '../ui/Card';
import { HeaderRow } from '../ui/HeaderRow';
import { StatusLine } from '../ui/StatusLine';
import { TextLink, type TextLinkProps } from '../ui/TextLink';

interface CompactHealthBannerProps {
  title: string;
  link: TextLinkProps | null;
}

export function CompactHealthBanner({ title, link }: CompactHealthBannerProps): ReactNode {
  const paddingVertical = useTheme().isLargeText ? SPACING.sm : 0;
  return (
    <Card style={[styles.card, { paddingVertical }]}>
      <HeaderRow>
        <StatusLine icon={TriangleAlert} color="warning" message={title} />
        {link && <TextLink {...link} />}
      </HeaderRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { justifyContent: 'center', minHeight: MIN_TOUCH_SIZE, paddingHorizontal: SPACING.md },
});
