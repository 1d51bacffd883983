import { loadNotifications } from '../../../../../test/phone/loadNotifications';

test.each([
  ['ios', 'NOT_DETERMINED', 'undetermined'],
  ['ios', 'AUTHORIZED', 'granted'],
  ['ios', 'PROVISIONAL', 'granted'],
  ['android', 'DENIED', 'undetermined'],
  ['android', 'AUTHORIZED', 'granted'],
])('before any request, %s status %s is %s', async (platform, status, expected) => {
  const { notifications, device, library } = loadNotifications(platform);
  device.settings.authorizationStatus = library.AuthorizationStatus[status];
  expect((await notifications.getAccess()).permission).toBe(expected);
});

test.each(['ios', 'android'])('a refused request on %s is denied', async (platform) => {
  const { notifications, device, library } = loadNotifications(platform);
  device.settings.authorizationStatus = library.AuthorizationStatus.DENIED;
  await notifications.requestPermission();
  expect((await notifications.getAccess()).permission).toBe('denied');
});

test('openSettings opens the notification settings on Android', async () => {
  const { notifications, nativeModule } = loadNotifications('android');
  await notifications.openSettings();
  expect(nativeModule.openNotificationSettings).toHaveBeenCalledTimes(1);
});

test("openSettings opens the app's settings on iOS", async () => {
  const { notifications, Linking } = loadNotifications('ios');
  await notifications.openSettings();
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
