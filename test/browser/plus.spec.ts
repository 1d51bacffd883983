import { expect, test } from './fixtures';

const EIGHT_DAYS_MS = 8 * 24 * 60 * 60 * 1000;

test.beforeEach(({ app }) => app.launchWith());

for (const [purchaseOutcome, expectedMessage] of [
  ['is cancelled', 'Purchase cancelled'],
  ['fails', 'The store could not complete this'],
]) {
  test(`a purchase that ${purchaseOutcome} leaves the plan unchanged`, async ({ app }) => {
    await app.setControls({ purchaseOutcome });
    await app.pressButtons('Settings', /^Tsumoru Plus/, 'Get Plus');
    await expect(app.getText(expectedMessage)).toBeVisible();
    await expect(app.getByTestId('plus-status')).not.toContainText('Active');
  });
}

test('an ad that fails to load collapses', async ({ app }) => {
  await expect(app.getByTestId('ad-banner')).toBeVisible();
  await app.setControls({ doesAdFail: true });
  await expect(app.getByTestId('ad-banner')).toBeHidden();
});

test('the paywall links to the terms', async ({ app }) => {
  await app.openTab('Plan');
  await app.pressButtons('Copy last week', 'Terms');
  await expect(app.getControl('Using Tsumoru', 'heading')).toBeVisible();
});

test('restoring without a purchase says so', async ({ app }) => {
  await app.pressButtons('Settings', 'Restore purchases');
  await expect(app.getText('No purchase to restore')).toBeVisible();
});

test('a forged receipt grants nothing', async ({ app }) => {
  const receipt = {
    store: 'google',
    productId: 'app.tsumoru.plus.lifetime',
    purchaseToken: 'forged',
  };
  await app.writeStorageAndRelaunch({ 'stand-in-receipt': JSON.stringify(receipt) });
  await app.pressButtons('Settings', 'Restore purchases');
  await expect(app.getText('This purchase is not active')).toBeVisible();
});

test('Plus pauses after 7 days offline and returns on reconnecting', async ({ app }) => {
  await app.buyPlus();
  await app.setControls({ isOffline: true, clockOffsetMs: EIGHT_DAYS_MS });
  await expect(app.getText('Plus is paused')).toBeVisible();
  await expect(app.getByTestId('ad-banner')).toBeVisible();
  await app.setControls({ isOffline: false });
  await expect(app.getByTestId('ad-banner')).toBeHidden();
});

test.describe('with the server unreachable', () => {
  test.use({ expectedConsoleError: /ERR_INTERNET_DISCONNECTED|Simulated offline/ });

  test('a charged purchase is kept and confirmed later', async ({ app }) => {
    await app.setControls({ isOffline: true });
    await app.pressButtons('Settings', /^Tsumoru Plus/, 'Get Plus');
    await expect(app.getText('Your purchase is waiting to be confirmed')).toBeVisible();
    await app.setControls({ isOffline: false });
    await expect(app.getByTestId('plus-status')).toContainText('Active');
  });
});
