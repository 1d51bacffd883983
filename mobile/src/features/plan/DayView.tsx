import { useNavigation } from '@react-navigation/native';
import { getWeekStart, listWeekDays } from '@tsumoru/domain/days';
import { listDayPlanItems } from '@tsumoru/domain/plans';
import type { Day } from '@tsumoru/schema';
import { radii, spacing } from '@tsumoru/theme';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import CornerUpRight from 'lucide-react-native/icons/corner-up-right';
import { View } from 'react-native';
import { PlanItemRow } from '../../components/PlanItemRow';
import { formatDay } from '../../i18n/format';
import { useTranslation } from '../../i18n/TranslationProvider';
import { useAppStore, useStateFields } from '../../store/StoreContext';
import { Button, Card, createThemedStyles, EmptyState, ListCard, Touchable } from '../../ui';
import { DayLabel } from './DayLabel';
import { moveWithUndo } from './moveWithUndo';
import { PlanToolbar } from './PlanToolbar';

export function DayView({ day, onSelectDay }: { day: Day; onSelectDay: (day: Day) => void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const store = useAppStore();
  const navigation = useNavigation();
  const { plans, today } = useStateFields('plans', 'today');
  const items = listDayPlanItems(plans, day);

  function getEmphasis(weekDay: Day) {
    if (weekDay === day) return 'filled';
    return weekDay === today ? 'tinted' : 'none';
  }

  return (
    <>
      <Card role="radiogroup" aria-label={t('common.date')} style={styles.daySelector}>
        {listWeekDays(day).map((weekDay) => (
          <Touchable
            key={weekDay}
            role="radio"
            aria-label={formatDay(weekDay, 'weekdayMonthDay')}
            aria-checked={weekDay === day}
            onPress={() => onSelectDay(weekDay)}
            style={styles.dayButton}
          >
            <DayLabel day={weekDay} emphasis={getEmphasis(weekDay)} />
            <View
              style={[styles.dot, listDayPlanItems(plans, weekDay).length > 0 && styles.visibleDot]}
            />
          </Touchable>
        ))}
      </Card>
      <PlanToolbar weekStart={getWeekStart(day)} items={items} />
      {items.length > 0 ? (
        <ListCard>
          {items.map((item) => (
            <View key={item.id}>
              <PlanItemRow item={item} />
              {!item.done && day < today && (
                <Button
                  kind="link"
                  icon={CornerUpRight}
                  label={t('plan.moveToToday')}
                  onPress={() => moveWithUndo(store, item, today)}
                  style={styles.moveButton}
                />
              )}
            </View>
          ))}
        </ListCard>
      ) : (
        <EmptyState
          icon={CalendarPlus}
          title={t('plan.emptyTitle')}
          message={t('plan.emptyMessage')}
          action={{
            label: t('plan.emptyAction'),
            onPress: () => navigation.navigate('PlanForm', { date: day }),
          }}
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  daySelector: { flexDirection: 'row', gap: spacing.xxs, padding: spacing.sm },
  dayButton: { flex: 1, alignItems: 'center', gap: spacing.xs },
  dot: { width: 5, height: 5, borderRadius: radii.pill },
  visibleDot: { backgroundColor: colors.brand },
  moveButton: { alignSelf: 'flex-start', marginTop: -spacing.md, marginLeft: 36 },
}));
