import { useTranslation } from '../../i18n/TranslationProvider';
import type { ScreenProps } from '../../navigation/routes';
import { Card, Screen, ScreenHeader, Text } from '../../ui';

export function LegalScreen({ route }: ScreenProps<'Legal'>) {
  const { t } = useTranslation();
  const { title, sections } = t(`legal.${route.params.page}`, { returnObjects: true });
  return (
    // The page has no control inside it, so the scroll view itself takes keyboard focus.
    <Screen header={<ScreenHeader title={title} />} tabIndex={0}>
      {Object.values(sections).map(({ heading, body }) => (
        <Card key={heading}>
          <Text role="heading" variant="heading">
            {heading}
          </Text>
          <Text>{body}</Text>
        </Card>
      ))}
    </Screen>
  );
}
