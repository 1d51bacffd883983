import { spacing } from '@tsumoru/theme';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { CardButton } from './Card';
import { Icon, IconTile, type IconComponent } from './Icon';
import { Column } from './layout';
import { Text } from './Text';
import { createThemedStyles } from './theme';

interface RadioCardProps {
  icon: IconComponent;
  title: string;
  description: string;
  isSelected: boolean;
  onPress: () => void;
}

export function RadioCard({ icon, title, description, isSelected, onPress }: RadioCardProps) {
  const styles = useStyles();
  return (
    <CardButton
      role="radio"
      aria-label={title}
      aria-checked={isSelected}
      accessibilityHint={description}
      onPress={onPress}
      style={[styles.card, isSelected && styles.selected]}
    >
      <IconTile icon={icon} size={44} />
      <Column fill>
        <Text variant="bodyBold">{title}</Text>
        <Text variant="caption" tone="muted">
          {description}
        </Text>
      </Column>
      {isSelected && <Icon icon={CircleCheck} size={22} tone="brand" />}
    </CardButton>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { flexDirection: 'row', alignItems: 'center', padding: spacing.md + 2 },
  selected: { borderWidth: 2, borderColor: colors.brand, padding: spacing.md + 1 },
}));
