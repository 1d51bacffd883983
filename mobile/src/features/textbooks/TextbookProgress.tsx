import type { Textbook } from '@tsumoru/schema';
import { formatProgress } from '../../components/textbookText';
import { useSubject } from '../../components/useSubjectLookup';
import { Column, ProgressBar, Row, Text } from '../../ui';

export function TextbookProgress({ textbook, caption }: { textbook: Textbook; caption: string }) {
  const { color } = useSubject(textbook.subjectId);
  return (
    <Column gap="sm">
      <ProgressBar segments={[{ ratio: textbook.current / textbook.total, color }]} />
      <Row align="start">
        <Text variant="caption" tone="muted" fill>
          {caption}
        </Text>
        <Text variant="label">{formatProgress(textbook)}</Text>
      </Row>
    </Column>
  );
}
