import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from '../i18n/TranslationProvider';
import { Button, Row } from '../ui';

const PAGES = ['terms', 'privacy'] as const;

export function LegalLinks({ onOpen, children }: { onOpen?: () => void; children?: ReactNode }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function openPage(page: (typeof PAGES)[number]) {
    onOpen?.();
    navigation.navigate('Legal', { page });
  }

  return (
    <Row wrap justify="centered" gap="xl" style={styles.links}>
      {children}
      {PAGES.map((page) => (
        <Button
          key={page}
          kind="link"
          label={t(`legal.${page}.title`)}
          onPress={() => openPage(page)}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  links: { rowGap: 0 },
});
