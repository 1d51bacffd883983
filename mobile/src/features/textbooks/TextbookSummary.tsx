import { useNavigation } from '@react-navigation/native';
import { findNextPass, getTextbookActivity, isFinished } from '@tsumoru/domain/textbooks';
import { sumMinutes } from '@tsumoru/domain/totals';
import type { StudyLog, Textbook } from '@tsumoru/schema';
import Play from 'lucide-react-native/icons/play';
import Plus from 'lucide-react-native/icons/plus';
import Repeat from 'lucide-react-native/icons/repeat';
import Target from 'lucide-react-native/icons/target';
import Trophy from 'lucide-react-native/icons/trophy';
import { Figure } from '../../components/Figure';
import { TextbookCover } from '../../components/TextbookCover';
import { formatTextbookTitle } from '../../components/textbookText';
import { useStartTimer } from '../../components/useStartTimer';
import { useSubject } from '../../components/useSubjectLookup';
import { formatDuration } from '../../i18n/format';
import { useTranslation } from '../../i18n/TranslationProvider';
import { startNextPass } from '../../store/actions/textbooks';
import { useAppState, useAppStore } from '../../store/StoreContext';
import { Button, Card, Column, IconTile, ListCard, ListRow, Row, Text } from '../../ui';
import { TextbookProgress } from './TextbookProgress';
import { useTextbookOutlook } from './useTextbookOutlook';

interface TextbookSummaryProps {
  textbook: Textbook;
  logs: StudyLog[];
  onOpenPass: (textbookId: string) => void;
}

export function TextbookSummary({ textbook, logs, onOpenPass }: TextbookSummaryProps) {
  const { t } = useTranslation();
  const store = useAppStore();
  const navigation = useNavigation();
  const startTimer = useStartTimer();
  const subject = useSubject(textbook.subjectId);
  const nextPass = useAppState((state) => findNextPass(state, textbook));
  const { goal, goalSummary, paceBadge, paceText } = useTextbookOutlook(textbook);
  const activity = getTextbookActivity(textbook);

  return (
    <>
      <Card testID="textbook-summary">
        <Row gap="lg">
          <TextbookCover subjectId={textbook.subjectId} height={72} />
          <Column fill gap="xxs">
            <Text variant="heading">{formatTextbookTitle(textbook)}</Text>
            <Text variant="caption" tone="muted">
              {subject.name}
            </Text>
          </Column>
          {isFinished(textbook) && <IconTile icon={Trophy} tone="warning" />}
        </Row>
        <TextbookProgress textbook={textbook} caption={paceText} />
        <Row align="start">
          <Figure label={t('textbooks.timeSpent')} value={formatDuration(sumMinutes(logs))} />
          <Figure label={t('textbooks.logCount')} value={String(logs.length)} />
        </Row>
        <Row align="stretch">
          <Button
            fill
            icon={Play}
            isIconFilled
            label={t('home.startTimer')}
            onPress={() => startTimer(activity)}
          />
          <Button
            fill
            kind="tinted"
            icon={Plus}
            label={t('home.addLog')}
            onPress={() => navigation.navigate('LogForm', { activity })}
          />
        </Row>
      </Card>
      <ListCard>
        {isFinished(textbook) ? (
          <ListRow
            icon={Repeat}
            title={t(nextPass ? 'textbooks.openNextPass' : 'textbooks.startNextPass', {
              pass: textbook.pass + 1,
            })}
            onPress={() => onOpenPass(nextPass?.id ?? startNextPass(store, textbook))}
          />
        ) : (
          <ListRow
            icon={Target}
            title={goalSummary?.remainingText ?? t('textbooks.setDeadline')}
            subtitle={paceBadge?.label}
            onPress={() =>
              navigation.navigate('GoalForm', { goalId: goal?.id, textbookId: textbook.id })
            }
          />
        )}
      </ListCard>
    </>
  );
}
