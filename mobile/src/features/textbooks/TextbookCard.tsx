import { useNavigation } from '@react-navigation/native';
import { getTextbookActivity, getTextbookMinutes } from '@tsumoru/domain/textbooks';
import type { Textbook } from '@tsumoru/schema';
import { MIN_TOUCH_SIZE, spacing } from '@tsumoru/theme';
import { StyleSheet, View } from 'react-native';
import { PlayButton } from '../../components/PlayButton';
import { TextbookCover } from '../../components/TextbookCover';
import { formatTextbookTitle } from '../../components/textbookText';
import { useSubject } from '../../components/useSubjectLookup';
import { formatDuration, joinDetails } from '../../i18n/format';
import { useAppState } from '../../store/StoreContext';
import { Badge, CardButton, Column, Row, Text } from '../../ui';
import { TextbookProgress } from './TextbookProgress';
import { useTextbookOutlook } from './useTextbookOutlook';

export function TextbookCard({ textbook }: { textbook: Textbook }) {
  const navigation = useNavigation();
  const subject = useSubject(textbook.subjectId);
  const logs = useAppState((state) => state.logs);
  const minutes = getTextbookMinutes(logs, textbook.id);
  const { goalSummary, paceBadge, paceText } = useTextbookOutlook(textbook);
  const title = formatTextbookTitle(textbook);

  return (
    <View style={styles.container}>
      <CardButton
        onPress={() => navigation.navigate('TextbookDetail', { textbookId: textbook.id })}
      >
        <Row gap="md" style={styles.heading}>
          <TextbookCover subjectId={textbook.subjectId} height={58} />
          <Column fill gap="xxs">
            <Text variant="bodyBold" numberOfLines={2}>
              {title}
            </Text>
            <Row wrap>
              <Text variant="caption" tone="muted">
                {joinDetails(subject.name, minutes > 0 && formatDuration(minutes))}
              </Text>
              {paceBadge && <Badge {...paceBadge} />}
            </Row>
          </Column>
        </Row>
        <TextbookProgress
          textbook={textbook}
          caption={goalSummary && paceBadge ? goalSummary.remainingText : paceText}
        />
      </CardButton>
      {/* A sibling of the card: screen readers cannot reach a button inside another button. */}
      <View style={styles.playButton}>
        <PlayButton title={title} activity={getTextbookActivity(textbook)} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { marginTop: spacing.md },
  heading: { paddingRight: MIN_TOUCH_SIZE },
  playButton: { position: 'absolute', top: spacing.xl, right: spacing.lg },
});
