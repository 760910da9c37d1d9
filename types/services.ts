import type { ComponentType, Ref } from 'react';
import type { View } from 'react-native';

import type { Backend } from '@/api/backend';
import type { Center } from '@/domain/center';
import type { Picture } from '@/domain/periodical';
import type { Reminder } from '@/domain/reminders';

type Stop = () => void;

/** The part of AsyncStorage that the app uses. */
export type KeyValueStorage = {
  getAllKeys: () => Promise<readonly string[]>;
  multiGet: (keys: string[]) => Promise<readonly (readonly [string, string | null])[]>;
  multiSet: (pairs: [string, string][]) => Promise<void>;
  multiRemove: (keys: string[]) => Promise<void>;
};

export type KeyStore = {
  get: (name: string) => Promise<string | null>;
  set: (name: string, value: string) => Promise<void>;
  remove: (name: string) => Promise<void>;
};

export type Seal = { encrypt: (text: string) => Promise<string>; decrypt: (sealed: string) => Promise<string> };

export type Cipher = { newKey: () => Promise<string>; withKey: (key: string) => Promise<Seal> };

export type Permission = 'granted' | 'denied' | 'undetermined';

export type PlannedNotification = Reminder & { id: string; title: string; body: string };

export type NotificationAnswer = Pick<Reminder, 'kind' | 'doseTime'> & {
  action: 'open' | 'taken' | 'snooze';
  rangAt: number;
};

export type Notifier = {
  /** Names the channel and the buttons. Android shows no permission prompt before this. */
  prepare: (labels: { channel: string; taken: string; snooze: string }) => Promise<void>;
  permission: () => Promise<Permission>;
  askPermission: () => Promise<Permission>;
  scheduledIds: () => Promise<string[]>;
  /** Replaces a notification with the same id. */
  schedule: (notification: PlannedNotification) => Promise<void>;
  cancel: (id: string) => Promise<void>;
  /** Cancels what is scheduled and takes down what is showing. */
  clear: () => Promise<void>;
  /** Also reports, once, the answer that launched the app. */
  onAnswer: (listener: (answer: NotificationAnswer) => void) => Stop;
  openSettings: () => Promise<void>;
  /** Only where the system has such a setting. */
  openExactAlarmSettings?: () => Promise<void>;
};

export type TextFormat = 'bold' | 'italic' | 'underline' | 'unorderedList' | 'orderedList';

export type RichEditorHandle = { read: () => Promise<string>; toggle: (format: TextFormat) => void };

export type RichEditorProps = {
  ref: Ref<RichEditorHandle>;
  /** Read once. Setting the content again would break Hangul composition. */
  initialHtml: string;
  label: string;
  placeholder: string;
  onChange: (html: string) => void;
  onFormats: (active: string[]) => void;
};

/** Everything outside the app. An entry point hands these in, and nothing else knows which ones it got. */
export type Services = {
  backend: Backend;
  /** Used until the center's own settings have been fetched once. */
  builtInCenter: Center;
  phoneLanguage: string | null;
  storage: KeyValueStorage;
  keyStore: KeyStore;
  cipher: Cipher;
  watchNetwork: (listener: (online: boolean) => void) => Stop;
  watchForeground: (listener: (foreground: boolean) => void) => Stop;
  notifier: Notifier;
  dial: (phone: string) => Promise<void>;
  pulse: () => void;
  /** Moves a screen reader's focus. */
  moveFocus: (view: View) => void;
  RichEditor: ComponentType<RichEditorProps>;
  biometrics: { available: () => Promise<boolean>; confirm: (prompt: string, cancel: string) => Promise<boolean> };
  /** Hides the app's content from the app switcher until stopped. */
  coverPreview: () => Stop;
  /** Resolves to nothing if the person cancels. */
  pickPicture: () => Promise<Picture | undefined>;
  shareJson: (fileName: string, json: string) => Promise<void>;
  sharePdf: (fileName: string, html: string) => Promise<void>;
  print: (html: string) => Promise<void>;
  /** Deletes the unencrypted copies that sharing needed. */
  clearSharedFiles: () => void;
};

export type DeviceServices = Omit<Services, 'backend' | 'builtInCenter'>;
