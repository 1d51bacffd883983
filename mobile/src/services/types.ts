import type { Preferences } from '@tsumoru/schema';
import type { ComponentType } from 'react';
import type { CloudServices } from './cloud';
import type { NotificationService } from './notifications';
import type { PurchaseService } from './purchases';

/** The subset of AsyncStorage that the app uses. Only single-key writes are atomic. */
export interface KeyValueStorage {
  getAllKeys(): Promise<string[]>;
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  setItem(key: string, value: string): Promise<void>;
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
}

export interface Clock {
  /** Wall-clock time in milliseconds since the Unix epoch. */
  now(): number;
  /** Milliseconds from an arbitrary origin, unaffected by changes to the wall clock. */
  getMonotonicTime(): number;
}

export type HapticKind = 'press' | 'success' | 'error';

/** Values are `YYYY-MM-DD` in `date` mode and `HH:mm` in `time` mode. */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  title: string;
  value: string;
  minimum?: string;
  maximum?: string;
  onConfirm: (value: string) => void;
  onCancel: () => void;
}

export interface CsvFile {
  name: string;
  content: string;
}

export interface FileSharing {
  /** Resolves when the share sheet closes, including when the student cancels. */
  shareCsvFiles(files: CsvFile[]): Promise<void>;
  deleteCachedFiles(): Promise<void>;
}

export interface Network {
  isOnline(): Promise<boolean>;
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

export interface AdBannerProps {
  onLoadError: () => void;
}

export type AdBanner = ComponentType<AdBannerProps>;

export interface PushChannel {
  register(): Promise<void>;
  onMessage(listener: (message: { title: string }) => void): () => void;
}

/** Everything outside the app. Each entry point builds one and passes it to `App`. */
export interface Services {
  storage: KeyValueStorage;
  clock: Clock;
  network: Network;
  notifications: NotificationService;
  files: FileSharing;
  /** Opens when mounted. */
  DateTimePicker: ComponentType<DateTimePickerProps>;
  /** The device's BCP 47 language tag. */
  getLocale: () => string;
  playHaptic: (kind: HapticKind) => void;
  hideSplash: () => void;
  /** Themes what the system draws for the app, such as the keyboard and the share sheet. */
  setSystemAppearance: (appearance: Preferences['appearance']) => void;
  /** Absent in a build without Firebase settings. */
  cloud?: CloudServices;
  purchases?: PurchaseService;
  AdBanner?: AdBanner;
  push?: PushChannel;
}
