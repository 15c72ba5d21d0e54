import { useWindowDimensions } from 'react-native';
import { useTheme } from '../../theme/Theme';

/** Returns the window's width divided by the text scale, for deciding whether text fits. */
export function useScaledWindowWidth(): number {
  return useWindowDimensions().width / useTheme().textScale;
}
