import { useNavigation } from '@react-navigation/native';
import { getProfile } from '@tsumoru/domain/data';
import { listActiveSubjects } from '@tsumoru/domain/subjects';
import { STAGES } from '@tsumoru/schema';
import Shapes from 'lucide-react-native/icons/shapes';
import Timer from 'lucide-react-native/icons/timer';
import { DateTimeField } from '../../components/DateTimeField';
import { useTranslation } from '../../i18n/TranslationProvider';
import { updateProfile } from '../../store/actions/settings';
import { useAppState, useAppStore, useToday } from '../../store/StoreContext';
import { Card, ListCard, ListRow, SectionHeader, SegmentedField } from '../../ui';

export function StudySection() {
  const { t } = useTranslation();
  const store = useAppStore();
  const navigation = useNavigation();
  const today = useToday();
  const { stage, examDate, timerSettings } = useAppState(getProfile);
  const subjectCount = useAppState((state) => listActiveSubjects(state).length);

  return (
    <>
      <SectionHeader title={t('settings.study')} />
      <ListCard>
        <ListRow
          icon={Shapes}
          title={t('subjects.title')}
          subtitle={t('subjects.count', { count: subjectCount })}
          onPress={() => navigation.navigate('Subjects')}
        />
        <ListRow
          icon={Timer}
          title={t('settings.pomodoro')}
          subtitle={t('settings.pomodoroSummary', timerSettings)}
          onPress={() => navigation.navigate('PomodoroDefaults')}
        />
      </ListCard>
      <Card>
        <SegmentedField
          label={t('settings.stage')}
          values={STAGES}
          selectedValue={stage}
          getLabel={(value) => t(`stages.${value}.name`)}
          onSelect={(value) => updateProfile(store, { stage: value })}
        />
        <DateTimeField
          mode="date"
          label={t('settings.examDate')}
          value={examDate ?? ''}
          minimum={today}
          onChange={(value) => updateProfile(store, { examDate: value || undefined })}
          isClearable
        />
      </Card>
    </>
  );
}
