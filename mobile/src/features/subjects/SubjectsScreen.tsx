import { listActiveSubjects, listSubjects } from '@tsumoru/domain/subjects';
import type { Subject } from '@tsumoru/schema';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Plus from 'lucide-react-native/icons/plus';
import Shapes from 'lucide-react-native/icons/shapes';
import type { ReactNode } from 'react';
import { SubjectDot } from '../../components/SubjectDot';
import { useTranslation } from '../../i18n/TranslationProvider';
import type { ScreenProps } from '../../navigation/routes';
import { reorderSubject, restoreSubject } from '../../store/actions/subjects';
import { useAppState, useAppStore } from '../../store/StoreContext';
import {
  Button,
  Column,
  EmptyState,
  IconButton,
  ListCard,
  ListRow,
  Row,
  Screen,
  ScreenHeader,
  SectionHeader,
  Text,
} from '../../ui';

export function SubjectsScreen({ navigation }: ScreenProps<'Subjects'>) {
  const { t } = useTranslation();
  const store = useAppStore();
  const active = useAppState(listActiveSubjects);
  const archived = useAppState(listSubjects).filter((subject) => subject.archived);
  const addAction = { label: t('subjects.add'), onPress: () => navigation.navigate('SubjectForm') };

  function renderRow({ id, name, color }: Subject, controls: ReactNode) {
    return (
      <Row key={id} testID="subject-row" gap="xxs">
        <Column fill>
          <ListRow
            title={name}
            leading={<SubjectDot color={color} />}
            trailing={null}
            onPress={() => navigation.navigate('SubjectForm', { subjectId: id })}
          />
        </Column>
        {controls}
      </Row>
    );
  }

  function renderActiveRow(subject: Subject, index: number) {
    return renderRow(
      subject,
      <>
        <IconButton
          kind="plain"
          icon={ArrowUp}
          label={t('subjects.moveUp', { name: subject.name })}
          disabled={index === 0}
          onPress={() => reorderSubject(store, subject, -1)}
        />
        <IconButton
          kind="plain"
          icon={ArrowDown}
          label={t('subjects.moveDown', { name: subject.name })}
          disabled={index === active.length - 1}
          onPress={() => reorderSubject(store, subject, 1)}
        />
      </>,
    );
  }

  function renderArchivedRow(subject: Subject) {
    return renderRow(
      subject,
      <Button
        kind="link"
        label={t('subjects.restore')}
        onPress={() => restoreSubject(store, subject)}
      />,
    );
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('subjects.title')}
          action={<IconButton icon={Plus} {...addAction} />}
        />
      }
    >
      {active.length > 0 ? (
        <>
          <ListCard>{active.map(renderActiveRow)}</ListCard>
          <Text variant="caption" tone="muted">
            {t('subjects.hint')}
          </Text>
        </>
      ) : (
        <EmptyState
          icon={Shapes}
          title={t('subjects.emptyTitle')}
          message={t('subjects.emptyMessage')}
          action={addAction}
        />
      )}
      {archived.length > 0 && (
        <>
          <SectionHeader title={t('subjects.archived')} />
          <ListCard>{archived.map(renderArchivedRow)}</ListCard>
        </>
      )}
    </Screen>
  );
}
