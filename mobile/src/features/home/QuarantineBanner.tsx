import { i18n } from '../../i18n';
import { formatMonth, joinDetails } from '../../i18n/format';
import { useTranslation } from '../../i18n/TranslationProvider';
import { updatePreferences } from '../../store/actions/settings';
import { getOriginalKey, parseShardKey } from '../../store/persistence/keys';
import { selectHasNewQuarantine } from '../../store/state';
import { useAppState, useAppStore } from '../../store/StoreContext';
import { Banner } from '../../ui';

function describeValue(quarantineKey: string): string {
  const address = parseShardKey(getOriginalKey(quarantineKey));
  const month = address?.tableName === 'logs' ? formatMonth(address.partitionKey) : '';
  return i18n.t(`recovery.quarantine.part.${address?.tableName ?? 'profile'}`, { month });
}

export function QuarantineBanner() {
  const { t } = useTranslation();
  const store = useAppStore();
  const quarantineKeys = useAppState((state) => state.quarantineKeys);
  if (!useAppState(selectHasNewQuarantine)) return null;

  return (
    <Banner
      title={t('recovery.quarantine.title')}
      message={t('recovery.quarantine.message', {
        parts: joinDetails(...new Set(quarantineKeys.map(describeValue))),
      })}
      action={{
        label: t('common.ok'),
        onPress: () =>
          updatePreferences(store, { acknowledgedQuarantineCount: quarantineKeys.length }),
      }}
    />
  );
}
