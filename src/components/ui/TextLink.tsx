import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE } from '../../theme/dimensions';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

export interface TextLinkProps {
  label: string;
  onPress: () => void;
}

/** A text button without padding, for the trailing edge of a `HeaderRow`. */
export function TextLink({ label, onPress }: TextLinkProps): ReactNode {
  return (
    <Touchable label={label} onPress={() => onPress()} style={styles.link}>
      <AppText variant="bodyStrong" color="primary">
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
  },
});
