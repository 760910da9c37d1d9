import * as NetInfo from '@react-native-community/netinfo';
import { File } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { openURL } from 'expo-linking';
import { authenticateAsync } from 'expo-local-authentication';
import * as ScreenCapture from 'expo-screen-capture';
import * as SecureStore from 'expo-secure-store';
import { shareAsync } from 'expo-sharing';
import { AppState, Platform } from 'react-native';

import { phoneServices } from '@/device/phone';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' }
}));
jest.mock('expo-image-picker');
jest.mock('expo-linking');
jest.mock('expo-local-authentication');
jest.mock('expo-screen-capture');
jest.mock('expo-secure-store', () => ({
  setItemAsync: jest.fn(),
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'thisDeviceOnly'
}));
jest.mock('expo-sharing');

test('dial opens a tel: URL without punctuation', async () => {
  await phoneServices.dial('(02) 000-0199');
  expect(openURL).toHaveBeenCalledWith('tel:020000199');
});

test('key store items are excluded from backups', async () => {
  await phoneServices.keyStore.set('name', 'value');
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('name', 'value', { keychainAccessible: 'thisDeviceOnly' });
});

test('watchNetwork disables the third-party reachability request', () => {
  phoneServices.watchNetwork(() => {});
  const [configuration] = NetInfo.configure.mock.lastCall;
  expect(configuration.reachabilityShouldRun()).toBe(false);
});

test('watchNetwork treats an unknown state as online', () => {
  const listener = jest.fn();
  phoneServices.watchNetwork(listener);
  const [emitState] = NetInfo.addEventListener.mock.lastCall;
  for (const isConnected of [null, false, true]) emitState({ isConnected });
  expect(listener.mock.calls.flat()).toEqual([true, false, true]);
});

test('watchForeground ignores the inactive state', () => {
  const listener = jest.fn();
  phoneServices.watchForeground(listener);
  const [, emitState] = AppState.addEventListener.mock.lastCall;
  for (const state of ['inactive', 'background', 'active']) emitState(state);
  expect(listener.mock.calls.flat()).toEqual([false, true]);
});

test('biometric confirmation does not accept the device passcode', async () => {
  authenticateAsync.mockResolvedValue({ success: true });
  await phoneServices.biometrics.confirm('Unlock', 'Cancel');
  expect(authenticateAsync).toHaveBeenCalledWith(expect.objectContaining({ disableDeviceFallback: true }));
});

test('coverPreview enables the platform’s app-switcher protection', () => {
  phoneServices.coverPreview();
  expect(
    Platform.select({
      android: ScreenCapture.preventScreenCaptureAsync,
      ios: ScreenCapture.enableAppSwitcherProtectionAsync
    })
  ).toHaveBeenCalled();
});

describe('shareJson', () => {
  const getSharedFile = () => new File(shareAsync.mock.lastCall[0]);
  beforeEach(() => phoneServices.shareJson('export.json', '{"text":"한글"}'));

  test('shares a file with the given content', async () => {
    expect(await getSharedFile().text()).toBe('{"text":"한글"}');
  });

  test('leaves no file after clearSharedFiles', () => {
    phoneServices.clearSharedFiles();
    expect(getSharedFile().exists).toBe(false);
  });
});

describe('pickPicture', () => {
  test('resolves to undefined when the picker is cancelled', async () => {
    launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
    expect(await phoneServices.pickPicture()).toBeUndefined();
  });

  test('rejects with badImage when the file cannot be decoded', async () => {
    launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: 'file:///invalid.png' }] });
    ImageManipulator.manipulate.mockReturnValue({ renderAsync: () => Promise.reject(new Error('Decoding failed')) });
    await expect(phoneServices.pickPicture()).rejects.toThrow('badImage');
  });
});
