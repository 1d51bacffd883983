import { radii, type Colors } from '@tsumoru/theme';
import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from './theme';

export type IconComponent = LucideIcon;

interface IconProps {
  icon: IconComponent;
  size?: number;
  tone?: keyof Colors;
  isFilled?: boolean;
}

export const Icon = memo(function Icon({
  icon: Glyph,
  size = 20,
  tone = 'text',
  isFilled,
}: IconProps) {
  const color = useColors()[tone];
  return <Glyph size={size} color={color} fill={isFilled ? color : 'none'} style={styles.glyph} />;
});

interface IconTileProps {
  icon: IconComponent;
  size?: number;
  tone?: 'brand' | 'success' | 'warning' | 'error';
}

export function IconTile({ icon, size = 40, tone = 'brand' }: IconTileProps) {
  const backgroundColor = useColors()[`${tone}Tint`];
  const borderRadius = Math.min(size * 0.3, radii.card);
  return (
    <View style={[styles.tile, { width: size, height: size, borderRadius, backgroundColor }]}>
      <Icon icon={icon} size={size / 2} tone={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  glyph: { flexShrink: 0 },
  tile: { alignItems: 'center', justifyContent: 'center' },
});
