import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Tier } from '../../domain/benefits/tier';
import { getTierColors } from '../../theme/tierColors';

/** Fills its parent, which must clip its overflow. */
export function TierGradient({ tier }: { tier: Tier }): ReactNode {
  const { light, shade } = getTierColors(tier);
  return (
    <LinearGradient
      colors={[shade, light, shade]}
      locations={[0, 0.45, 1]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={StyleSheet.absoluteFill}
    />
  );
}
