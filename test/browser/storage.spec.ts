import { buildLog } from '../unit/records';
import { CORRUPT_SHARD_TEXTS } from '../unit/store';
import { expect, test } from './fixtures';

test.beforeEach(({ app }) => app.launchWith({ logs: [buildLog()] }));

test('a save to full storage is reported and succeeds once there is space', async ({ app }) => {
  const banner = app.getText('Your latest changes are not saved yet');
  await app.setControls({ isStorageFull: true });
  await app.addLog(15);
  await expect(banner).toBeVisible();
  await app.setControls({ isStorageFull: false });
  await expect(banner).toBeHidden();
  await app.relaunchApp();
  await expect(app.getByTestId('today-total')).toHaveText('45 min');
});

for (const [description, text] of Object.entries(CORRUPT_SHARD_TEXTS)) {
  test(`a corrupt month ${description} is named and the other months open`, async ({ app }) => {
    await app.writeStorageAndRelaunch({ 'tsumoru:logs:2026-12:0': text });
    await expect(app.getText('logs from December 2026')).toBeVisible();
    await expect(app.getByTestId('today-total')).toHaveText('30 min');
  });
}

test('data from a newer format asks for an update', async ({ app }) => {
  await app.writeStorageAndRelaunch({ 'tsumoru:format': '99' });
  await expect(app.getText('Update Tsumoru to open your records')).toBeVisible();
});
