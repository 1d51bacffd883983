import { addDays, getLocalTime, MINUTES_PER_DAY } from '@tsumoru/domain/days';
import { parseNumber } from '@tsumoru/domain/input';
import { getNextPage } from '@tsumoru/domain/textbooks';
import { listDayLogs, sumMinutes } from '@tsumoru/domain/totals';
import { RANGES, type Textbook } from '@tsumoru/schema';
import { memo } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { toFieldText } from '../../forms/fieldSchemas';
import { FormTextField } from '../../forms/FormTextField';
import { formatDuration } from '../../i18n/format';
import { useTranslation } from '../../i18n/TranslationProvider';
import { useAppState, useToday } from '../../store/StoreContext';
import { Chip } from '../../ui';
import {
  ActivityContentField,
  ActivitySubjectField,
  ActivityTextbookField,
} from '../activityFields';
import { FormDateTimeField } from '../DateTimeField';
import { MinutesField } from '../MinutesField';
import type { LogFormValues } from './logFormSchema';
import { PagesCard } from './PagesCard';

function LogMinutesField({ logId }: { logId: string }) {
  const { t } = useTranslation();
  const { control } = useFormContext<LogFormValues>();
  const [date, minutesText] = useWatch({ control, name: ['date', 'minutes'] });
  const otherMinutes = useAppState((state) =>
    sumMinutes(listDayLogs(state.logs, date).filter((log) => log.id !== logId)),
  );
  const dayMinutes = otherMinutes + Math.floor(parseNumber(minutesText) ?? 0);
  const warning =
    dayMinutes > MINUTES_PER_DAY
      ? t('logs.dayTooLong', { total: formatDuration(dayMinutes) })
      : undefined;
  return <MinutesField label={t('logs.minutes')} range={RANGES.logMinutes} warning={warning} />;
}

function LogDateField() {
  const { t } = useTranslation();
  const { control, setValue } = useFormContext<LogFormValues>();
  const today = useToday();
  const yesterday = addDays(today, -1);
  const isYesterday = useWatch({ control, name: 'date' }) === yesterday;

  function toggleYesterday() {
    setValue('date', isYesterday ? today : yesterday, { shouldDirty: true, shouldValidate: true });
  }

  return (
    <FormDateTimeField
      control={control}
      name="date"
      mode="date"
      label={t('common.date')}
      maximum={today}
      trailing={
        <Chip
          role="button"
          label={t(isYesterday ? 'common.today' : 'common.yesterday')}
          onPress={toggleYesterday}
        />
      }
    />
  );
}

function LogStartTimeField() {
  const { t } = useTranslation();
  const { control } = useFormContext<LogFormValues>();
  const [date, startTime] = useWatch({ control, name: ['date', 'startTime'] });
  const isInFuture = useAppState(
    ({ today, now }) => date === today && startTime > getLocalTime(now),
  );
  return (
    <FormDateTimeField
      control={control}
      name="startTime"
      mode="time"
      label={t('logs.startTime')}
      warning={isInFuture ? t('logs.futureTime') : undefined}
      isClearable
    />
  );
}

interface LogFieldsProps {
  logId: string;
  /** Moves the subject below the minutes and pages, which are then on the first screen. */
  isSubjectKnown: boolean;
}

/** The fields of both the log form and the timer's confirmation. */
export const LogFields = memo(function LogFields({ logId, isSubjectKnown }: LogFieldsProps) {
  const { t } = useTranslation();
  const { control, setValue } = useFormContext<LogFormValues>();

  function prefillPages(textbook: Textbook | undefined) {
    setValue('pageFrom', toFieldText(textbook && getNextPage(textbook)));
    setValue('pageTo', '');
  }

  return (
    <>
      {!isSubjectKnown && <ActivitySubjectField />}
      <LogMinutesField logId={logId} />
      <ActivityContentField />
      <ActivityTextbookField onChange={prefillPages} />
      <PagesCard />
      {isSubjectKnown && <ActivitySubjectField />}
      <LogDateField />
      <LogStartTimeField />
      <FormTextField
        control={control}
        name="note"
        label={t('common.note')}
        placeholder={t('logs.notePlaceholder')}
        multiline
      />
    </>
  );
});
