import { EMPTY_DATA } from '@tsumoru/domain/data';
import { launchBundle } from './runtime/launchBundle.mts';

/** Covers what only a release bundle has: its entry, its services and Metro's module order. */
export async function runSmokeTest(bundlePath: string): Promise<void> {
  // Otherwise the language would follow the computer's locale.
  const preferences = { ...EMPTY_DATA.preferences, language: 'en' };
  const storedValues = new Map([['tsumoru:preferences', JSON.stringify(preferences)]]);

  const firstLaunch = launchBundle(bundlePath, storedValues);
  await firstLaunch.expectNativeCall('RNBootSplash.hide');
  await firstLaunch.pressControls('High school', 'Continue', 'Math', 'Continue', 'Skip');
  await firstLaunch.pressControls('Add log', '45', 'Save');
  await firstLaunch.expectText('Log saved');

  const app = launchBundle(bundlePath, storedValues);
  await app.expectText('1-day streak');

  await app.pressControls('Plan', 'Copy last week');
  await app.expectText('Purchases are unavailable');
  await app.pressControls('Close');

  await app.pressControls('Analysis');
  await app.expectText('Weekly average');

  await app.pressControls('Home', 'Settings', 'Export to CSV');
  await app.expectNativeCall('RNShare.open');

  await app.pressControls('Back', 'Start timer', 'Start');
  await app.expectNativeCall('NotifeeApiModule.createTriggerNotification');

  await app.pressControls('Close', 'Settings', '日本語');
  await app.expectText('ホーム');
}
