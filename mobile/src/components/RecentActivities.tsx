import { getActivityKey, listRecentActivities } from '@tsumoru/domain/logs';
import { memo } from 'react';
import { useTranslation } from '../i18n/TranslationProvider';
import { useStateFields } from '../store/StoreContext';
import { ListCard, SectionHeader } from '../ui';
import { ActivityRow } from './ActivityRow';

const ACTIVITY_COUNT = 3;

export const RecentActivities = memo(function RecentActivities() {
  const { t } = useTranslation();
  const activities = listRecentActivities(useStateFields('logs', 'subjects'), ACTIVITY_COUNT);
  if (activities.length === 0) return null;

  return (
    <>
      <SectionHeader title={t('timer.pickUpAgain')} />
      <ListCard>
        {activities.map((activity) => (
          <ActivityRow key={getActivityKey(activity)} activity={activity} hasPlayButton />
        ))}
      </ListCard>
    </>
  );
});
