import { PRODUCT_IDS, type PaidPlan } from '@tsumoru/schema';
import { radii, spacing } from '@tsumoru/theme';
import { useEffect, useState } from 'react';
import { LegalLinks } from '../../components/LegalLinks';
import { closePaywall } from '../../components/paywallStore';
import { usePurchaseFlow } from '../../components/usePurchaseFlow';
import { useTranslation } from '../../i18n/TranslationProvider';
import type { Product } from '../../services/purchases';
import { useServices } from '../../services/ServicesContext';
import { Banner, Button, Column, createThemedStyles, Row, Text, Touchable } from '../../ui';

const PLANS: PaidPlan[] = ['plusMonthly', 'plusLifetime'];

function useProducts() {
  const { purchases } = useServices();
  const [result, setResult] = useState<Product[] | 'loading' | 'failed'>('loading');
  useEffect(() => {
    if (result === 'loading') purchases?.getProducts().then(setResult, () => setResult('failed'));
  }, [purchases, result]);
  return {
    products: Array.isArray(result) ? result : [],
    hasFailed: result === 'failed',
    reloadProducts: () => setResult('loading'),
  };
}

export function PurchaseOptions() {
  const { t } = useTranslation();
  const styles = useStyles();
  const flow = usePurchaseFlow();
  const { products, hasFailed, reloadProducts } = useProducts();
  const [selectedPlan, setSelectedPlan] = useState<PaidPlan>('plusMonthly');
  const getPrice = (plan: PaidPlan) => products.find(({ id }) => id === PRODUCT_IDS[plan])?.price;

  if (!flow) {
    return (
      <>
        <Banner title={t('plus.unavailable')} />
        <LegalLinks onOpen={closePaywall} />
      </>
    );
  }

  return (
    <>
      {hasFailed && (
        <Banner
          title={t('plus.pricesFailed')}
          action={{ label: t('common.tryAgain'), onPress: reloadProducts }}
        />
      )}
      <Row role="radiogroup" aria-label={t('plus.name')} align="stretch">
        {PLANS.map((plan) => (
          <Touchable
            key={plan}
            role="radio"
            aria-checked={plan === selectedPlan}
            onPress={() => setSelectedPlan(plan)}
            style={[styles.plan, plan === selectedPlan && styles.selectedPlan]}
          >
            <Text variant="overline" tone="muted">
              {t(`plus.${plan}.name`)}
            </Text>
            <Text variant="title">{getPrice(plan) ?? '–'}</Text>
            <Text variant="caption" tone="muted">
              {t(`plus.${plan}.period`)}
            </Text>
          </Touchable>
        ))}
      </Row>
      <Button
        label={t('plus.buy')}
        disabled={getPrice(selectedPlan) === undefined}
        isBusy={flow.isBusy}
        onPress={() => flow.buyProduct(PRODUCT_IDS[selectedPlan])}
      />
      <Column>
        <Text variant="tiny" tone="muted" align="center">
          {t(`plus.${selectedPlan}.terms`)}
        </Text>
        <LegalLinks onOpen={closePaywall}>
          <Button
            kind="link"
            label={t('plus.restore')}
            disabled={flow.isBusy}
            onPress={flow.restorePurchases}
          />
        </LegalLinks>
      </Column>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  plan: {
    flex: 1,
    gap: spacing.xxs,
    padding: 15,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.line,
  },
  selectedPlan: {
    padding: 14,
    borderWidth: 2,
    borderColor: colors.brand,
    backgroundColor: colors.brandTint,
  },
}));
