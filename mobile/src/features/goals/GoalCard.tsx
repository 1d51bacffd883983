import { useNavigation } from '@react-navigation/native';
import type { Goal } from '@tsumoru/schema';
import { useGoalSummary } from '../../components/useGoalSummary';
import { usePaceBadge } from '../../components/usePaceBadge';
import { formatShortDay, joinDetails } from '../../i18n/format';
import { useTranslation } from '../../i18n/TranslationProvider';
import { useToday } from '../../store/StoreContext';
import { Badge, CardButton, Column, IconTile, ProgressBar, Row, Text, useColors } from '../../ui';
import { GOAL_ICONS } from './goalIcons';

const STATUS_TONES = { active: 'brand', achieved: 'success', expired: 'muted' } as const;

export function GoalCard({ goal }: { goal: Goal }) {
  const { t } = useTranslation();
  const colors = useColors();
  const navigation = useNavigation();
  const today = useToday();
  const { title, progressText, remainingText, ratio, color } = useGoalSummary(goal);
  const paceBadge = usePaceBadge(goal);
  const details = joinDetails(
    progressText,
    goal.deadline && t('goals.until', { date: formatShortDay(goal.deadline, today) }),
  );

  return (
    <CardButton
      testID="goal-card"
      onPress={() => navigation.navigate('GoalForm', { goalId: goal.id })}
    >
      <Row gap="md">
        <IconTile
          icon={GOAL_ICONS[goal.type]}
          tone={goal.status === 'achieved' ? 'success' : 'brand'}
        />
        <Column fill>
          <Text variant="bodyBold" numberOfLines={2}>
            {title}
          </Text>
          {details !== '' && (
            <Text variant="caption" tone="muted">
              {details}
            </Text>
          )}
        </Column>
      </Row>
      <ProgressBar
        segments={[
          { ratio, color: goal.status === 'expired' ? colors.muted : (color ?? colors.brand) },
        ]}
      />
      <Row>
        <Column fill>
          {goal.status === 'active' && <Text variant="caption">{remainingText}</Text>}
          {paceBadge && (
            <Text variant="label" tone={paceBadge.tone}>
              {paceBadge.label}
            </Text>
          )}
        </Column>
        <Badge label={t(`goals.status.${goal.status}`)} tone={STATUS_TONES[goal.status]} />
      </Row>
    </CardButton>
  );
}
