import { useNavigation } from '@react-navigation/native';
import { radii, spacing } from '@tsumoru/theme';
import BookOpen from 'lucide-react-native/icons/book-open';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Target from 'lucide-react-native/icons/target';
import { StyleSheet } from 'react-native';
import { useTranslation } from '../../i18n/TranslationProvider';
import { CardButton, Icon, Row, Text } from '../../ui';

const SHORTCUTS = [
  { route: 'History', icon: CalendarDays, labelKey: 'history.title' },
  { route: 'Textbooks', icon: BookOpen, labelKey: 'textbooks.title' },
  { route: 'Goals', icon: Target, labelKey: 'goals.listTitle' },
] as const;

export function Shortcuts() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row wrap>
      {SHORTCUTS.map(({ route, icon, labelKey }) => (
        <CardButton key={route} onPress={() => navigation.navigate(route)} style={styles.shortcut}>
          <Icon icon={icon} size={18} tone="brand" />
          <Text variant="bodyMedium">{t(labelKey)}</Text>
        </CardButton>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  shortcut: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.button,
  },
});
