import Footprints from 'lucide-react-native/icons/footprints';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { findStampWaypoint } from '../../domain/course/course';
import { useUser } from '../../hooks/account/useAccount';
import { useServices } from '../../hooks/ui/useServices';
import { OPACITY } from '../../theme/colors';
import { CARD_TEXT_COLOR } from '../../theme/tierColors';

const MAX_SIZE = 100;
const STROKE_WIDTH = 1.25;

/** The stamp drawing of the resident's municipality. It shrinks to the width that is left. */
export function CardMotif(): ReactNode {
  const { course } = useServices().config;
  const { municipalityId } = useUser();
  const path = course && findStampWaypoint(course, municipalityId)?.stamp.path;
  return (
    <View aria-hidden style={styles.motif}>
      {path ? (
        <Svg width="100%" height="100%" viewBox="0 0 64 64">
          <Path
            d={path}
            fill="none"
            stroke={CARD_TEXT_COLOR}
            strokeWidth={STROKE_WIDTH}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      ) : (
        <Footprints color={CARD_TEXT_COLOR} size="100%" strokeWidth={STROKE_WIDTH / 2} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  motif: { flex: 1, maxWidth: MAX_SIZE, aspectRatio: 1, opacity: OPACITY.tintBorder },
});
