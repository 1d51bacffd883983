import { splitByContent } from '@tsumoru/domain/analysis';
import { sumMinutes } from '@tsumoru/domain/totals';
import type { StudyLog } from '@tsumoru/schema';
import { useSubject } from '../../components/useSubjectLookup';
import { formatDuration } from '../../i18n/format';
import { useTranslation } from '../../i18n/TranslationProvider';
import { Column, ProgressBar, Row, SectionHeader, Sheet, Text } from '../../ui';

interface ContentSheetProps {
  subjectId: string;
  logs: readonly StudyLog[];
  onClose: () => void;
}

export function ContentSheet({ subjectId, logs, onClose }: ContentSheetProps) {
  const { t } = useTranslation();
  const { name, color } = useSubject(subjectId);
  const totalMinutes = sumMinutes(logs);
  return (
    <Sheet label={name} onClose={onClose}>
      <SectionHeader title={name}>
        <Text variant="heading">{formatDuration(totalMinutes)}</Text>
      </SectionHeader>
      {splitByContent(logs).map(({ content, minutes }) => (
        <Column key={content} gap="xs">
          <Row>
            <Text fill>{content || t('analysis.noContent')}</Text>
            <Text variant="label">{formatDuration(minutes)}</Text>
          </Row>
          <ProgressBar segments={[{ ratio: minutes / totalMinutes, color }]} />
        </Column>
      ))}
    </Sheet>
  );
}
