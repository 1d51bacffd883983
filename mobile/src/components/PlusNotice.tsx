import { useTranslation } from '../i18n/TranslationProvider';
import { requestFullSync } from '../store/actions/account';
import { acknowledgeLapse } from '../store/actions/plus';
import { useAppStore, useStateFields } from '../store/StoreContext';
import { Banner } from '../ui';

/** Tells a student who has paid why Plus is not active. */
export function PlusNotice() {
  const { t } = useTranslation();
  const store = useAppStore();
  const { plus, plusStatus } = useStateFields('plus', 'plusStatus');
  const isUnverified = plus.isReceiptUnverified && plusStatus !== 'active';
  if (plus.isLapseUnacknowledged && !isUnverified) {
    return (
      <Banner
        title={t('plus.lapsedTitle')}
        message={t('plus.lapsedMessage')}
        action={{ label: t('common.ok'), onPress: () => acknowledgeLapse(store) }}
      />
    );
  }
  if (!isUnverified && plusStatus !== 'unconfirmed') return null;

  const cause = isUnverified ? 'unverified' : 'unconfirmed';
  return (
    <Banner
      title={t(`plus.outcome.${cause}.title`)}
      message={t(`plus.outcome.${cause}.message`)}
      action={{ label: t('plus.checkAgain'), onPress: () => requestFullSync(store) }}
    />
  );
}
