import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorToken } from '../../theme/colors';
import { SPACING } from '../../theme/dimensions';
import { useTheme } from '../../theme/Theme';
import { CenteredMessage } from './CenteredMessage';
import { DialogCard } from './DialogCard';
import { Overlay } from './Overlay';

/** Keeps a warning's consequence in view above the buttons on a small phone. */
const MESSAGE_MAX_SCALE = 1.6;

interface DialogProps {
  title: string;
  message: string;
  onClose: () => void;
  illustration?: ReactNode;
  /** Scrolls with the text, below `message`. */
  details?: ReactNode;
  tint?: ColorToken;
  /** The buttons, most expected first. They stay in view while the text scrolls. */
  children: ReactNode;
}

/** It is open while it is mounted. iOS presents only one sibling dialog or sheet at a time. */
export function Dialog({
  title,
  message,
  onClose,
  illustration,
  details,
  tint,
  children,
}: DialogProps): ReactNode {
  const { isLargeText } = useTheme();
  return (
    <Overlay label={title} justifyContent="center" onClose={onClose}>
      <DialogCard tint={tint} actions={children}>
        {illustration && !isLargeText && <View style={styles.illustration}>{illustration}</View>}
        <CenteredMessage title={title} message={message} maxScale={MESSAGE_MAX_SCALE} />
        {details}
      </DialogCard>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  illustration: { alignItems: 'center', paddingTop: SPACING.md },
});
