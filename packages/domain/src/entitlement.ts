import { ENTITLEMENT_TTL_MS, type PlusState } from '@tsumoru/schema';
import { MINUTE_MS } from './days';

/** Allows for automatic clock corrections after a check. */
const CLOCK_TOLERANCE_MS = 60 * MINUTE_MS;

/** `unconfirmed`: the last check granted Plus but is no longer valid, so the student is free. */
export type PlusStatus = 'active' | 'free' | 'expired' | 'unconfirmed';

export function getPlusStatus({ lastCheck }: PlusState, now: number): PlusStatus {
  if (!lastCheck || lastCheck.plan === 'free') return 'free';
  if (lastCheck.plan === 'plusMonthly' && now >= (lastCheck.plusExpiresAt ?? 0)) return 'expired';
  const checkAgeMs = now - lastCheck.checkedAt;
  const isCheckValid = checkAgeMs >= -CLOCK_TOLERANCE_MS && checkAgeMs <= ENTITLEMENT_TTL_MS;
  return isCheckValid ? 'active' : 'unconfirmed';
}
