import { DAY_MS } from './days';
import { getPlusStatus } from './entitlement';

const CHECKED_AT = 100 * DAY_MS;
const lifetime = { plan: 'plusLifetime', checkedAt: CHECKED_AT };
const monthly = { plan: 'plusMonthly', checkedAt: CHECKED_AT, plusExpiresAt: CHECKED_AT + DAY_MS };

test.each([
  ['never checked', undefined, 0, 'free'],
  ['lifetime at 7 days', lifetime, 7 * DAY_MS, 'active'],
  ['lifetime after 7 days', lifetime, 7 * DAY_MS + 1, 'unconfirmed'],
  ['lifetime with the clock a day before the check', lifetime, -DAY_MS, 'unconfirmed'],
  ['monthly before its expiry', monthly, DAY_MS - 1, 'active'],
  ['monthly at its expiry', monthly, DAY_MS, 'expired'],
])('%s', (_description, lastCheck, elapsedMs, expectedStatus) => {
  expect(getPlusStatus({ lastCheck }, CHECKED_AT + elapsedMs)).toBe(expectedStatus);
});
