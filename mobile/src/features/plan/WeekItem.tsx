import { useNavigation } from '@react-navigation/native';
import type { PlanItem } from '@tsumoru/schema';
import { applyOpacity, MIN_TOUCH_SIZE, radii, spacing } from '@tsumoru/theme';
import Repeat from 'lucide-react-native/icons/repeat';
import { memo } from 'react';
import { View } from 'react-native';
import { useActivityDisplay } from '../../components/ActivityRow';
import { PlanItemCheckbox, useLoggedMinutes } from '../../components/PlanItemRow';
import { SubjectDot } from '../../components/SubjectDot';
import { joinDetails } from '../../i18n/format';
import { useTranslation } from '../../i18n/TranslationProvider';
import { createThemedStyles, Icon, Row, Text, Touchable } from '../../ui';

export const WeekItem = memo(function WeekItem({
  item,
  isLifted,
}: {
  item: PlanItem;
  isLifted?: boolean;
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { subject, title } = useActivityDisplay(item);
  const loggedMinutes = useLoggedMinutes(item);
  const minutesText =
    loggedMinutes > 0 ? `${loggedMinutes}/${item.plannedMinutes}` : String(item.plannedMinutes);
  const colorStyle = isLifted
    ? { borderColor: subject.color }
    : { backgroundColor: applyOpacity(subject.color, 0.09) };

  return (
    <View style={[styles.item, isLifted && styles.lifted, colorStyle]}>
      <PlanItemCheckbox item={item} title={title} />
      <Touchable
        onPress={() => navigation.navigate('PlanForm', { itemId: item.id })}
        // A hold starts a drag, so releasing it must not also open the form.
        onLongPress={() => {}}
        style={styles.content}
      >
        <Text variant="bodyMedium" numberOfLines={1}>
          {title}
        </Text>
        <Row gap="xs" style={styles.details}>
          {item.ruleId !== undefined && <Icon icon={Repeat} size={13} tone="muted" />}
          <SubjectDot color={subject.color} />
          <Text variant="caption" tone="muted">
            {joinDetails(
              title !== subject.name && subject.name,
              t('plan.weekMinutes', { minutes: minutesText }),
            )}
          </Text>
        </Row>
      </Touchable>
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  item: { flexDirection: 'row', alignItems: 'center', borderRadius: radii.tile },
  lifted: {
    margin: -2,
    borderWidth: 2,
    backgroundColor: colors.card,
    boxShadow: `0 10px 24px -8px ${colors.scrim}`,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: spacing.xs,
    paddingRight: 10,
  },
  details: { flexShrink: 1 },
}));
