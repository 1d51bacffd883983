import { useNavigation } from '@react-navigation/native';
import { getDayMinutes } from '@tsumoru/domain/totals';
import Play from 'lucide-react-native/icons/play';
import Plus from 'lucide-react-native/icons/plus';
import { formatDuration } from '../../i18n/format';
import { useTranslation } from '../../i18n/TranslationProvider';
import { useAppState } from '../../store/StoreContext';
import { Button, Card, Column, Row, Text } from '../../ui';
import { TodayProgress } from './TodayProgress';
import { WeekBars } from './WeekBars';

function TodayTotal() {
  const { t } = useTranslation();
  const minutes = useAppState((state) => getDayMinutes(state.logs, state.today));
  const numbersAndUnits = formatDuration(minutes).split(/(\D+)/);
  return (
    <Column>
      <Text variant="overline" tone="muted">
        {t('home.todayTotal')}
      </Text>
      <Text testID="today-total" variant="total">
        {numbersAndUnits.map((part, index) =>
          index % 2 === 0 ? (
            part
          ) : (
            <Text key={index} variant="totalUnit" tone="muted">
              {part}
            </Text>
          ),
        )}
      </Text>
    </Column>
  );
}

function RecordButtons() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasRun = useAppState((state) => state.timer !== null);
  return (
    <Row align="stretch">
      <Button
        fill
        icon={Play}
        isIconFilled
        label={t(hasRun ? 'home.openTimer' : 'home.startTimer')}
        onPress={() => navigation.navigate('Timer')}
      />
      <Button
        fill
        kind="tinted"
        icon={Plus}
        label={t('home.addLog')}
        onPress={() => navigation.navigate('LogForm')}
      />
    </Row>
  );
}

export function TodayCard() {
  return (
    <Card>
      <Row align="end" justify="spaceBetween">
        <TodayTotal />
        <WeekBars />
      </Row>
      <TodayProgress />
      <RecordButtons />
    </Card>
  );
}
