import { useNavigation } from '@react-navigation/native';
import { MIN_TOUCH_SIZE, spacing } from '@tsumoru/theme';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '../i18n/TranslationProvider';
import { IconButton } from './IconButton';
import { Column, Row } from './layout';
import { Text } from './Text';

const EXIT_ICONS = { back: ChevronLeft, close: X, minimize: ChevronDown };

interface ScreenHeaderProps {
  title: string;
  exit?: keyof typeof EXIT_ICONS;
  action?: ReactNode;
}

export function ScreenHeader({ title, exit = 'back', action }: ScreenHeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row style={styles.header}>
      <IconButton
        icon={EXIT_ICONS[exit]}
        label={t(exit === 'back' ? 'common.back' : 'common.close')}
        onPress={() => navigation.goBack()}
      />
      <Text role="heading" variant="heading" align="center" fill numberOfLines={1}>
        {title}
      </Text>
      <View style={styles.actionSlot}>{action}</View>
    </Row>
  );
}

interface TabHeaderProps {
  title: string;
  titleVariant?: 'title' | 'heading';
  caption?: string;
  children?: ReactNode;
}

export function TabHeader({ title, titleVariant = 'title', caption, children }: TabHeaderProps) {
  return (
    <Row style={styles.header}>
      <Column fill>
        {caption !== undefined && (
          <Text variant="caption" tone="muted" maxFontSizeMultiplier={1.3}>
            {caption}
          </Text>
        )}
        <Text role="heading" variant={titleVariant}>
          {title}
        </Text>
      </Column>
      {children}
    </Row>
  );
}

export function SectionHeader({ title, children }: { title: string; children?: ReactNode }) {
  return (
    <Row style={styles.section}>
      <Text role="heading" variant="heading" fill>
        {title}
      </Text>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.sm },
  actionSlot: { minWidth: MIN_TOUCH_SIZE },
  section: { marginTop: spacing.xs },
});
