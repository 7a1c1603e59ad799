import { act } from '@testing-library/react-native';
import { AppState, DeviceEventEmitter, Linking } from 'react-native';

import { launchApp } from './renderApp';
import { INBOX_URI } from './testDevice';
import { advanceTime } from './userActions';

const ExpoLinking = jest.requireMock('expo-linking');

/** Routes `target.addEventListener` to an emitter, and returns a function that emits an event. */
function interceptListeners(target) {
  const listeners = new Set();
  jest.spyOn(target, 'addEventListener').mockImplementation((_type, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return async (event) => {
    await act(async () => listeners.forEach((listener) => listener(event)));
    await advanceTime(0);
  };
}

const emitUrlEvent = interceptListeners(ExpoLinking);

/** Takes `'active'`, `'inactive'` or `'background'`. */
export const setAppState = interceptListeners(AppState);

/** Delivers `url` to the running app. */
export function openSystemUrl(url) {
  return emitUrlEvent({ url });
}

/** Launches the app with `url`, as a cold start does. */
export async function launchAppWithUrl(device, url) {
  jest.spyOn(ExpoLinking, 'getLinkingURL').mockReturnValue(url);
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(url);
  device.services.links.getInitialUrl.mockResolvedValue(url);
  await launchApp(device, null);
}

/** Puts a file on the device and returns its URI. */
export function writeDeviceFile(device, content, uri = `${INBOX_URI}Tape.mixtape`) {
  device.services.files.contents.set(uri, new Uint8Array(Buffer.from(content)));
  return uri;
}

/** Delivers a file to the running app, as Messages or Mail does. */
export function receiveFile(device, content, uri) {
  return openSystemUrl(writeDeviceFile(device, content, uri));
}

export async function pressAndroidBack() {
  await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
  await advanceTime(0);
}
