import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { EMPTY_DATA } from '@tsumoru/domain/data';
import { toStorageEntries } from '../unit/store';
import { launchBundle } from './runtime/launchBundle.mjs';

// These cover what only a phone bundle has: its entry, services, polyfills and module order.

/** Sets the language, which would otherwise follow the computer's locale. */
function createStoredValues() {
  const preferences = { ...EMPTY_DATA.preferences, language: 'en' };
  return new Map(toStorageEntries({ ...EMPTY_DATA, preferences }));
}

async function completeOnboarding(app): Promise<void> {
  await app.pressControls('High school', 'Continue', 'Math', 'Continue', 'Skip');
}

async function addLog(app): Promise<void> {
  await app.pressControls('Add log', '45', 'Save');
  await app.expectText('Log saved');
}

export async function testReleaseBundle(bundlePath: string): Promise<void> {
  const storedValues = createStoredValues();
  const firstLaunch = launchBundle(bundlePath, storedValues);
  await firstLaunch.expectNativeCall('RNBootSplash.hide');
  await completeOnboarding(firstLaunch);
  await addLog(firstLaunch);

  const app = launchBundle(bundlePath, storedValues);
  await app.expectText('1-day streak');

  await app.pressControls('Plan', 'Copy last week');
  await app.expectText('Purchases are unavailable');

  await app.pressControls('Close', 'Analysis');
  await app.expectText('Weekly average');

  await app.pressControls('Home', 'Settings', 'Export to CSV');
  await app.expectNativeCall('RNShare.open');
  await app.pressControls('Back');
  await app.expectText('Start timer');
  assert.doesNotMatch(app.getText(), /could not be exported/);

  await app.pressControls('Start timer', 'Start');
  await app.expectNativeCall('NotifeeApiModule.createTriggerNotification');

  await app.pressControls('Close', 'Settings', '日本語');
  await app.expectText('ホーム');
}

/** Needs the Android bundle of the dev entry, and the Firebase emulators. */
export async function testCloudServices(bundlePath: string): Promise<void> {
  const credentials = { Email: `${randomUUID()}@example.com`, Password: randomUUID() };
  const storedValues = createStoredValues();
  const firstPhone = launchBundle(bundlePath, storedValues);
  await completeOnboarding(firstPhone);
  await addLog(firstPhone);

  await firstPhone.pressControls('Settings', 'Tsumoru Plus', 'Get Plus');
  await firstPhone.expectText('Active');

  await firstPhone.pressControls('Sign in', 'Create an account');
  await firstPhone.fillFields(credentials);
  await firstPhone.pressControls('Create account');
  await firstPhone.expectText('Last backup');

  const relaunchedPhone = launchBundle(bundlePath, new Map(storedValues));
  await relaunchedPhone.pressControls('Settings');
  await relaunchedPhone.expectText(credentials.Email);

  const secondPhone = launchBundle(bundlePath, createStoredValues());
  await completeOnboarding(secondPhone);
  await secondPhone.pressControls('Settings', 'Sign in');
  await secondPhone.fillFields(credentials);
  await secondPhone.pressControls('Sign in');
  await secondPhone.expectText('1-day streak');
}
