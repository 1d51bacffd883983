import { buildLog } from '../unit/records';
import { expect, test } from './fixtures';

const DOCUMENTS_URL =
  'http://127.0.0.1:8080/v1/projects/demo-tsumoru/databases/(default)/documents';

/** Reads the signed-in account's records from the Firestore emulator, without deletion markers. */
async function listCloudRecords(app, collectionId) {
  const { userId } = await app.readDocument('backup');
  const response = await fetch(`${DOCUMENTS_URL}/users/${userId}:runQuery`, {
    method: 'POST',
    headers: { Authorization: 'Bearer owner' },
    body: JSON.stringify({ structuredQuery: { from: [{ collectionId }] } }),
  });
  return (await response.json()).filter(({ document }) => document && !document.fields.deleted);
}

async function createBackedUpAccount(app, logCount) {
  await app.launchWith({ logs: Array.from({ length: logCount }, () => buildLog({ minutes: 1 })) });
  await app.buyPlus();
  const credentials = await app.createAccount();
  await app.waitForBackup();
  return credentials;
}

test('a new phone with one log and 500 in the cloud ends with 501 and one Math', async ({
  app,
  secondApp,
}) => {
  const credentials = await createBackedUpAccount(app, 500);
  await secondApp.completeOnboarding('Math');
  await secondApp.addLog(1);
  await secondApp.pressButtons('Settings');
  await secondApp.submitSignIn(credentials);
  await secondApp.waitForBackup();

  expect(await listCloudRecords(secondApp, 'logs')).toHaveLength(501);
  expect(await listCloudRecords(secondApp, 'subjects')).toHaveLength(2);
  await secondApp.pressButtons('Back', 'History');
  await secondApp.selectRadio('Math');
  await expect(secondApp.getByTestId('month-summary')).toContainText('8 h 21 min');
});

test('a returning student restores from the first screen', async ({ app, secondApp }) => {
  const credentials = await createBackedUpAccount(app, 3);
  await secondApp.page.goto('/');
  await secondApp.submitSignIn(credentials);
  await expect(secondApp.getByTestId('today-total')).toHaveText('3 min');
});

test('"Delete all data" offline empties the cloud after reconnecting', async ({ app }) => {
  await createBackedUpAccount(app, 3);
  await app.setControls({ isOffline: true });
  await app.pressButtons('Delete all data', 'Delete everything');
  const notice = app.getText('The cloud copy is still to be deleted');
  await expect(notice).toBeVisible();
  await app.setControls({ isOffline: false });
  await expect(notice).toBeHidden();
  expect(await listCloudRecords(app, 'logs')).toEqual([]);
});

test('another account gets the phone’s records only after choosing Merge', async ({ app }) => {
  await createBackedUpAccount(app, 3);
  await app.pressButtons(/^Sign out/, 'Sign out', 'Back');
  await app.createAccount();
  await app.getControl('Merge').waitFor();
  expect(await listCloudRecords(app, 'logs')).toEqual([]);
  await app.pressButtons('Merge');
  await app.waitForBackup();
  expect(await listCloudRecords(app, 'logs')).toHaveLength(3);
});

test.describe('with requests that Auth refuses', () => {
  test.use({ expectedConsoleError: /status of 400/ });

  test('a deleted account cannot sign in, and the phone keeps its records', async ({ app }) => {
    const credentials = await createBackedUpAccount(app, 3);
    await app.pressButtons('Delete account');
    await app.fillFields({ Password: credentials.Password });
    await app.pressButtons('Delete my account');
    await app.submitSignIn(credentials);
    await expect(app.getText('The email or password is not right.')).toBeVisible();
    await app.pressButtons('Back', 'Back');
    await expect(app.getByTestId('today-total')).toHaveText('3 min');
  });

  test('a password reset does not reveal whether the address has an account', async ({ app }) => {
    await app.launchWith();
    await app.pressButtons('Settings', /^Sign in/, 'Forgot your password?');
    await app.fillFields({ Email: ' ｎｏｂｏｄｙ＠example.com ' });
    await app.pressButtons('Send reset link');
    await expect(app.getText('If nobody@example.com has an account')).toBeVisible();
  });
});
