import { summarizeDays } from '@tsumoru/domain/analysis';
import { sumBy } from '@tsumoru/domain/collections';
import { listWeekDays } from '@tsumoru/domain/days';
import { spacing } from '@tsumoru/theme';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSubjectLookup } from '../../components/useSubjectLookup';
import { formatDay, formatDuration } from '../../i18n/format';
import { useStateFields } from '../../store/StoreContext';
import { createThemedStyles, Text } from '../../ui';

const MAX_BAR_HEIGHT = 52;
const MIN_BAR_HEIGHT = 5;
/** The scale never drops below this, so ten minutes do not look like a full day. */
const MIN_SCALE_MINUTES = 60;

export function WeekBars() {
  const { t } = useTranslation();
  const styles = useStyles();
  const getSubject = useSubjectLookup();
  const data = useStateFields('logs', 'subjects', 'today');
  const days = summarizeDays(data, listWeekDays(data.today));
  const scaleMinutes = Math.max(MIN_SCALE_MINUTES, ...days.map((day) => day.minutes));
  const total = formatDuration(sumBy(days, (day) => day.minutes));

  return (
    <View accessible role="img" aria-label={t('home.weekSummary', { total })} style={styles.chart}>
      {days.map(({ day, minutes, subjects }) => (
        <View key={day} style={styles.column}>
          <View
            style={[
              styles.bar,
              minutes === 0 && styles.emptyBar,
              { height: Math.max(MIN_BAR_HEIGHT, (minutes / scaleMinutes) * MAX_BAR_HEIGHT) },
            ]}
          >
            {subjects.map((share) => (
              <View
                key={share.subjectId}
                style={[
                  styles.block,
                  { flex: share.minutes, backgroundColor: getSubject(share.subjectId).color },
                ]}
              />
            ))}
          </View>
          <Text
            variant={day === data.today ? 'tinyBold' : 'tiny'}
            tone={day === data.today ? 'text' : 'muted'}
            align="center"
            maxFontSizeMultiplier={1}
          >
            {formatDay(day, 'weekdayNarrow')}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chart: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'flex-end',
    maxWidth: 126,
    height: MAX_BAR_HEIGHT + 18,
  },
  column: { flex: 1, gap: spacing.xxs },
  bar: { flexDirection: 'column-reverse', gap: 1, marginHorizontal: spacing.xxs },
  emptyBar: { borderRadius: 3, backgroundColor: colors.well },
  block: { borderRadius: 3 },
}));
