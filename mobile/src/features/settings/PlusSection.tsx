import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { openPaywall } from '../../components/paywallStore';
import { PlusNotice } from '../../components/PlusNotice';
import { usePurchaseFlow } from '../../components/usePurchaseFlow';
import { formatTimestamp } from '../../i18n/format';
import { useTranslation } from '../../i18n/TranslationProvider';
import { useStateFields } from '../../store/StoreContext';
import { Badge, ListCard, ListRow, Logo, SectionHeader } from '../../ui';

export function PlusSection() {
  const { t } = useTranslation();
  const flow = usePurchaseFlow();
  const { plus, plusStatus } = useStateFields('plus', 'plusStatus');
  const isActive = plusStatus === 'active';

  function describePlan(): string {
    const date = formatTimestamp(plus.lastCheck?.plusExpiresAt ?? 0, 'yearMonthDay');
    if (plusStatus === 'expired') return t('plus.endedOn', { date });
    if (!isActive) return t('plus.tagline');
    return plus.lastCheck?.plan === 'plusMonthly'
      ? t('plus.paidThrough', { date })
      : t('plus.plusLifetime.name');
  }

  return (
    <>
      <SectionHeader title={t('plus.sectionTitle')} />
      <PlusNotice />
      <ListCard>
        <ListRow
          testID="plus-status"
          leading={<Logo size={40} />}
          title={t('plus.name')}
          subtitle={describePlan()}
          trailing={isActive ? <Badge tone="success" label={t('plus.active')} /> : undefined}
          onPress={isActive ? undefined : () => openPaywall()}
        />
        {flow && (
          <ListRow
            icon={RotateCcw}
            title={t('plus.restore')}
            trailing={null}
            isBusy={flow.isBusy}
            onPress={flow.restorePurchases}
          />
        )}
      </ListCard>
    </>
  );
}
