import notifee, { AndroidNotificationSetting, AuthorizationStatus } from '@notifee/react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Linking, Platform } from 'react-native';
import type { NotificationAccess, NotificationPermission } from '../../notifications';

const PERMISSION_REQUESTED_KEY = 'notifications:permissionRequested';

async function resolvePermission(status: AuthorizationStatus): Promise<NotificationPermission> {
  if (status === AuthorizationStatus.NOT_DETERMINED) return 'undetermined';
  if (status !== AuthorizationStatus.DENIED) return 'granted';
  // Android 13 and later also report DENIED before the first request.
  const wasRequested = (await AsyncStorage.getItem(PERMISSION_REQUESTED_KEY)) !== null;
  return wasRequested ? 'denied' : 'undetermined';
}

export async function getAccess(): Promise<NotificationAccess> {
  const settings = await notifee.getNotificationSettings();
  return {
    permission: await resolvePermission(settings.authorizationStatus),
    allowsExactAlarms: settings.android.alarm !== AndroidNotificationSetting.DISABLED,
  };
}

export async function requestPermission(): Promise<void> {
  await notifee.requestPermission();
  await AsyncStorage.setItem(PERMISSION_REQUESTED_KEY, 'true');
}

export function openSettings(): Promise<void> {
  // `openNotificationSettings` is a no-op on iOS.
  return Platform.OS === 'android' ? notifee.openNotificationSettings() : Linking.openSettings();
}

export function openExactAlarmSettings(): Promise<void> {
  return notifee.openAlarmPermissionSettings();
}
