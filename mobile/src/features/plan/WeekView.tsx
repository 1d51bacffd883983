import { useNavigation } from '@react-navigation/native';
import { listWeekDays } from '@tsumoru/domain/days';
import { listDayPlanItems } from '@tsumoru/domain/plans';
import type { Day } from '@tsumoru/schema';
import { MIN_TOUCH_SIZE, radii, spacing } from '@tsumoru/theme';
import Plus from 'lucide-react-native/icons/plus';
import { Fragment } from 'react';
import { View } from 'react-native';
import { formatDay } from '../../i18n/format';
import { useTranslation } from '../../i18n/TranslationProvider';
import { useStateFields } from '../../store/StoreContext';
import { Card, Column, createThemedStyles, Icon, Text, Touchable } from '../../ui';
import { DayLabel } from './DayLabel';
import { DraggableWeekItem } from './DraggableWeekItem';
import { LiftedWeekItem } from './LiftedWeekItem';
import { PlanToolbar } from './PlanToolbar';
import type { ScrollController } from './useScrollController';
import { useWeekDrag, WEEK_VIEW_KEY } from './useWeekDrag';

export function WeekView({
  weekStart,
  scrollController,
}: {
  weekStart: Day;
  scrollController: ScrollController;
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const drag = useWeekDrag(listWeekDays(weekStart), scrollController);
  const { plans, today } = useStateFields('plans', 'today');
  const days = listWeekDays(weekStart).map((day) => ({ day, items: listDayPlanItems(plans, day) }));
  const weekItems = days.flatMap(({ items }) => items);

  return (
    <>
      <PlanToolbar weekStart={weekStart} items={weekItems} />
      <View ref={(view) => drag.registerView(WEEK_VIEW_KEY, view)} collapsable={false}>
        <Card style={styles.card}>
          {days.map(({ day, items }, index) => (
            <Fragment key={day}>
              {index > 0 && <View style={styles.divider} />}
              <View
                ref={(view) => drag.registerView(day, view)}
                collapsable={false}
                testID={`plan-day-${day}`}
                style={[styles.day, day === drag.hoveredDay && styles.hoveredDay]}
              >
                <Touchable
                  aria-label={t('plan.addOnDay', { date: formatDay(day, 'weekdayMonthDay') })}
                  onPress={() => navigation.navigate('PlanForm', { date: day })}
                  style={[styles.addButton, items.length === 0 && styles.fullWidth]}
                >
                  <View style={styles.label}>
                    <DayLabel day={day} emphasis={day === today ? 'filled' : 'none'} />
                  </View>
                  {items.length === 0 && <Icon icon={Plus} size={18} tone="muted" />}
                </Touchable>
                {items.length > 0 && (
                  <Column fill gap="xs">
                    {items.map((item) => (
                      <DraggableWeekItem key={item.id} item={item} drag={drag} />
                    ))}
                  </Column>
                )}
              </View>
            </Fragment>
          ))}
        </Card>
        {drag.lifted && <LiftedWeekItem lifted={drag.lifted} drag={drag} />}
      </View>
      {weekItems.length > 0 && (
        <Text variant="caption" tone="muted" align="center">
          {t('plan.dragHint')}
        </Text>
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: 0, padding: spacing.xs },
  divider: { height: 1, marginHorizontal: spacing.sm, backgroundColor: colors.line },
  day: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.sm,
    padding: spacing.sm,
    borderRadius: radii.button,
  },
  hoveredDay: { backgroundColor: colors.brandTint },
  addButton: { flexDirection: 'row', alignItems: 'center', gap: 21 },
  fullWidth: { flex: 1 },
  label: { width: MIN_TOUCH_SIZE },
}));
