import { radii, spacing } from '@tsumoru/theme';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet } from 'react-native';
import { useTintColor, type StatusTone } from './Badge';
import { Button } from './Button';
import { Icon, type IconComponent } from './Icon';
import { Column, Row } from './layout';
import { Text } from './Text';

interface BannerProps {
  title: string;
  message?: string;
  tone?: StatusTone;
  icon?: IconComponent;
  action?: { label: string; onPress: () => void };
}

export function Banner({
  title,
  message,
  tone = 'warning',
  icon = TriangleAlert,
  action,
}: BannerProps) {
  return (
    <Row
      role="alert"
      align="start"
      style={[styles.banner, { backgroundColor: useTintColor(tone) }]}
    >
      <Icon icon={icon} size={18} tone={tone} />
      <Column fill gap="xxs">
        <Text variant="label" tone={tone}>
          {title}
        </Text>
        {message !== undefined && <Text variant="caption">{message}</Text>}
        {action && <Button size="small" style={styles.action} {...action} />}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { padding: spacing.md, borderRadius: radii.button },
  action: { alignSelf: 'flex-start', marginTop: spacing.sm, paddingHorizontal: spacing.lg },
});
