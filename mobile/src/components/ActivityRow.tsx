import type { Activity } from '@tsumoru/schema';
import { spacing } from '@tsumoru/theme';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { joinDetails } from '../i18n/format';
import { Column, Row, Text, Touchable } from '../ui';
import { PlayButton } from './PlayButton';
import { SubjectDot } from './SubjectDot';
import { useTextbook } from './TextbookField';
import { formatTextbookTitle } from './textbookText';
import { useSubject } from './useSubjectLookup';

/** `title` is the content, else the textbook, else the subject. */
export function useActivityDisplay(activity: Activity) {
  const subject = useSubject(activity.subjectId);
  const textbook = useTextbook(activity.textbookId);
  const textbookTitle = textbook && formatTextbookTitle(textbook);
  return {
    subject,
    textbook,
    title: activity.content || textbookTitle || subject.name,
    subtitle: activity.content ? textbookTitle : undefined,
  };
}

interface ActivityRowProps {
  activity: Activity;
  /** Follows the subject name on the second line. Defaults to the textbook title. */
  details?: string;
  note?: string;
  leading?: ReactNode;
  value?: ReactNode;
  hasPlayButton?: boolean;
  onPress?: () => void;
}

export function ActivityRow({
  activity,
  details,
  note,
  leading,
  value,
  hasPlayButton,
  onPress,
}: ActivityRowProps) {
  const { subject, title, subtitle } = useActivityDisplay(activity);
  const secondLine = joinDetails(title !== subject.name && subject.name, details || subtitle);
  const titleText = (
    <Text variant="bodyMedium" numberOfLines={2}>
      {title}
    </Text>
  );
  const secondLineText = (
    <Text variant="caption" tone="muted" fill numberOfLines={2}>
      {secondLine}
    </Text>
  );
  const content = (
    <>
      <Column fill>
        {secondLine !== '' && titleText}
        <Row gap="xs">
          <SubjectDot color={subject.color} />
          {secondLine === '' ? titleText : secondLineText}
        </Row>
        {note !== undefined && (
          <Text variant="caption" tone="muted" numberOfLines={1}>
            {note}
          </Text>
        )}
      </Column>
      {value}
    </>
  );

  return (
    <Row gap="xs">
      {leading}
      {onPress ? (
        <Touchable onPress={onPress} style={styles.content}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {hasPlayButton && <PlayButton title={title} activity={activity} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 60,
    paddingVertical: 10,
  },
});
