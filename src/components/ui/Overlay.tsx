import { NavigationContext, useIsFocused } from '@react-navigation/native';
import { useContext, type ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, StyleSheet, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { applyOpacity, OPACITY } from '../../theme/colors';
import { useTheme } from '../../theme/Theme';

interface OverlayProps {
  label: string;
  justifyContent: ViewStyle['justifyContent'];
  onClose: () => void;
  children: ReactNode;
}

function ModalLayer({ label, justifyContent, onClose, children }: OverlayProps): ReactNode {
  const { colors, isMotionReduced } = useTheme();
  const insets = useSafeAreaInsets();
  const backgroundColor = applyOpacity(colors.scrim, OPACITY.scrim);
  return (
    <Modal
      aria-label={label}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        onAccessibilityEscape={onClose}
        style={[styles.layer, { justifyContent, backgroundColor, paddingTop: insets.top }]}
      >
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        {children}
      </KeyboardAvoidingView>
    </Modal>
  );
}

/** A modal stays above every screen, so it would cover one that a notification opens. */
function FocusedModalLayer(props: OverlayProps): ReactNode {
  return useIsFocused() && <ModalLayer {...props} />;
}

/** The modal layer of sheets and dialogs. A tap outside the content or Android back closes it. */
export function Overlay(props: OverlayProps): ReactNode {
  const isInScreen = useContext(NavigationContext) !== undefined;
  return isInScreen ? <FocusedModalLayer {...props} /> : <ModalLayer {...props} />;
}

const styles = StyleSheet.create({ layer: { flex: 1 } });
