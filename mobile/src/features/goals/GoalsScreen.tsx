import { listGoals } from '@tsumoru/domain/goals';
import Plus from 'lucide-react-native/icons/plus';
import Target from 'lucide-react-native/icons/target';
import { useTranslation } from '../../i18n/TranslationProvider';
import type { ScreenProps } from '../../navigation/routes';
import { useAppState } from '../../store/StoreContext';
import { EmptyState, IconButton, Screen, ScreenHeader } from '../../ui';
import { GoalCard } from './GoalCard';

export function GoalsScreen({ navigation }: ScreenProps<'Goals'>) {
  const { t } = useTranslation();
  const goals = useAppState(listGoals);
  const currentGoals = goals.filter((goal) => goal.status !== 'expired');
  const expiredGoals = goals.filter((goal) => goal.status === 'expired');
  const addGoal = () => navigation.navigate('GoalForm');

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('goals.listTitle')}
          action={<IconButton icon={Plus} label={t('goals.add')} onPress={addGoal} />}
        />
      }
    >
      {[...currentGoals, ...expiredGoals].map((goal) => (
        <GoalCard key={goal.id} goal={goal} />
      ))}
      {goals.length === 0 && (
        <EmptyState
          icon={Target}
          title={t('goals.emptyTitle')}
          message={t('goals.emptyMessage')}
          action={{ label: t('goals.emptyAction'), onPress: addGoal }}
        />
      )}
    </Screen>
  );
}
