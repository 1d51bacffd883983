import type { Receipt } from '@tsumoru/schema';
import { useState } from 'react';
import { i18n } from '../i18n';
import type { CloudServices } from '../services/cloud';
import { useServices } from '../services/ServicesContext';
import { redeemReceipt, type RedemptionResult } from '../store/actions/plus';
import type { AppStore } from '../store/createAppStore';
import { useAppStore } from '../store/StoreContext';
import { showToast } from '../ui';
import { closePaywall } from './paywallStore';

type NoReceiptOutcome = 'cancelled' | 'nothingToRestore';
type Outcome = RedemptionResult | NoReceiptOutcome | 'failed';

const TOAST_KINDS = {
  granted: 'celebration',
  unverified: 'info',
  cancelled: 'info',
  nothingToRestore: 'info',
  rejected: 'error',
  failed: 'error',
} as const;

async function resolveOutcome(
  store: AppStore,
  cloud: CloudServices,
  request: Promise<Receipt | null>,
  noReceiptOutcome: NoReceiptOutcome,
): Promise<Outcome> {
  try {
    const receipt = await request;
    return receipt ? await redeemReceipt(store, cloud, receipt) : noReceiptOutcome;
  } catch {
    return 'failed';
  }
}

/** Returns `undefined` in a build that cannot sell Plus. */
export function usePurchaseFlow() {
  const store = useAppStore();
  const { purchases, cloud } = useServices();
  const [isBusy, setIsBusy] = useState(false);
  if (!purchases || !cloud) return undefined;

  const runFlow = async (request: Promise<Receipt | null>, noReceiptOutcome: NoReceiptOutcome) => {
    setIsBusy(true);
    const outcome = await resolveOutcome(store, cloud, request, noReceiptOutcome);
    setIsBusy(false);
    if (outcome === 'granted' || outcome === 'unverified') closePaywall();
    showToast({
      kind: TOAST_KINDS[outcome],
      message: i18n.t(`plus.outcome.${outcome}.title`),
      detail: i18n.t(`plus.outcome.${outcome}.message`),
    });
  };

  return {
    isBusy,
    buyProduct: (productId: string) => void runFlow(purchases.purchase(productId), 'cancelled'),
    restorePurchases: () => void runFlow(purchases.restore(), 'nothingToRestore'),
  };
}
