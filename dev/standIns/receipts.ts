import { DAY_MS } from '@tsumoru/domain/days';
import { PRODUCT_IDS, type PaidPlan, type Receipt } from '@tsumoru/schema';
import { createId } from '../../mobile/src/store/createId';

const SUBSCRIPTION_DURATION_MS = 30 * DAY_MS;

/** The token is `stand-in/<plan>/<expiry>/<id>`. Only the dev functions accept it. */
export function createStandInReceipt(
  plan: PaidPlan,
  expiresAt = Date.now() + SUBSCRIPTION_DURATION_MS,
): Receipt {
  return {
    store: 'google',
    productId: PRODUCT_IDS[plan],
    purchaseToken: `stand-in/${plan}/${expiresAt}/${createId()}`,
  };
}
