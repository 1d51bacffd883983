import { useNavigation } from '@react-navigation/native';
import { toActivity } from '@tsumoru/domain/logs';
import type { StudyLog } from '@tsumoru/schema';
import Pencil from 'lucide-react-native/icons/pencil';
import Timer from 'lucide-react-native/icons/timer';
import { memo } from 'react';
import { View } from 'react-native';
import { formatDuration, joinDetails } from '../i18n/format';
import { useTranslation } from '../i18n/TranslationProvider';
import { Icon, Row, Text } from '../ui';
import { ActivityRow } from './ActivityRow';
import { useTextbook } from './TextbookField';
import { formatPageRange } from './textbookText';

export const SOURCE_ICONS = { timer: Timer, manual: Pencil };

interface LogRowProps {
  log: StudyLog;
  /** Shown in place of the source icon. */
  hasPlayButton?: boolean;
}

export const LogRow = memo(function LogRow({ log, hasPlayButton }: LogRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const textbook = useTextbook(log.textbookId);
  return (
    <ActivityRow
      activity={toActivity(log)}
      details={joinDetails(log.startTime, textbook && formatPageRange(log, textbook.unit))}
      note={log.note}
      hasPlayButton={hasPlayButton}
      onPress={() => navigation.navigate('LogForm', { logId: log.id })}
      value={
        <Row>
          {!hasPlayButton && (
            <View role="img" aria-label={t(`logs.source.${log.source}`)}>
              <Icon icon={SOURCE_ICONS[log.source]} size={15} tone="muted" />
            </View>
          )}
          <Text variant="bodyBold">{formatDuration(log.minutes)}</Text>
        </Row>
      }
    />
  );
});
