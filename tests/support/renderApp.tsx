import { cleanupAsync } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { Profiler } from 'react';

import { AppProviders } from '@/src/startup/AppProviders';
import { createAppRuntime } from '@/src/startup/createAppRuntime';

import { buildTape } from './builders';
import { createTestDevice } from './testDevice';
import { advanceTime, openTape, pressButton } from './userActions';

/** React's profiler calls this on every commit of the app. */
export const onAppRender = jest.fn();

/** Launches the real routes on `device`, after terminating any running instance. */
export async function launchApp(device, initialUrl = '/') {
  await cleanupAsync();
  const runtime = await createAppRuntime(device.services);
  renderRouter('./app', {
    initialUrl,
    wrapper: ({ children }) => (
      <Profiler id="app" onRender={onAppRender}>
        <AppProviders runtime={runtime}>{children}</AppProviders>
      </Profiler>
    ),
  });
  await advanceTime(0);
}

/** Launches the app on a new device and returns it. See `createTestDevice` for the options. */
export async function renderApp(options) {
  await cleanupAsync();
  const device = await createTestDevice(options);
  await launchApp(device);
  return device;
}

/** Launches the app with one stored tape and opens it. See `buildTape` for `tapeOptions`. */
export async function renderOpenTape(tapeOptions, deviceOptions) {
  const tape = buildTape(tapeOptions);
  const device = await renderApp({ ...deviceOptions, tapes: [tape] });
  await openTape(tape.title);
  return device;
}

/** Opens Track Search on a stored tape, with Spotify connected by default. */
export async function renderTrackSearch(tapeOptions, deviceOptions) {
  const device = await renderOpenTape(tapeOptions, {
    connectedServices: ['spotify'],
    ...deviceOptions,
  });
  await pressButton('Add Tracks');
  return device;
}
