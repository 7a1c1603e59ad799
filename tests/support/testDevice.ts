import { randomUUID } from 'node:crypto';

import { createFakes } from '@/dev/fakes/createFakes';
import { saveTape } from '@/src/storage/tapeStorage';
import { createStreaming } from '@/src/streaming/createStreaming';
import { getSideTracks } from '@/src/tape/sides';

import { createMemoryStorage } from './memoryStorage';

export const INBOX_URI = 'file:///var/mobile/Documents/Inbox/';

function createMemoryFiles() {
  const contents = new Map();
  return {
    /** The bytes of each file on the device, by URI. */
    contents,
    pickFile: jest.fn(async () => null),
    readAssetBase64: jest.fn(async () => 'Zm9udA=='),
    listInboxFiles: async () => [...contents.keys()].filter((uri) => uri.startsWith(INBOX_URI)),
    readFile: jest.fn(async (uri, maxBytes) => {
      if (!contents.has(uri)) {
        throw new Error(`uri ${uri} does not exist`);
      }
      return contents.get(uri).length > maxBytes ? null : contents.get(uri);
    }),
    async deleteInboxFile(uri) {
      if (uri.startsWith(INBOX_URI)) {
        contents.delete(uri);
      }
    },
  };
}

/** Keeps an alert in `current` until `answerAlert` presses one of its buttons. */
function createManualAlerts() {
  const alerts = {
    current: null,
    showAlert: (request) =>
      new Promise((resolve) => {
        alerts.current = { ...request, resolve };
      }),
  };
  return alerts;
}

/**
 * Creates one phone: its storage, fake accounts and recording stand-ins for the system UI. It
 * outlives an app instance, so that a test can relaunch on it. Other options override a service.
 */
export async function createTestDevice({
  tapes = [],
  connectedServices = [],
  subscription = 'none',
  latencyMs = 0,
  ...serviceOverrides
} = {}) {
  const fakes = createFakes({ accountStorage: createMemoryStorage(), latencyMs });
  const services = {
    ...fakes.services,
    device: { appVersion: '1.2.3', regionCode: 'US' },
    createUuid: randomUUID,
    storage: createMemoryStorage(),
    secureStorage: createMemoryStorage(),
    files: createMemoryFiles(),
    alerts: createManualAlerts(),
    sharing: {
      shareFile: jest.fn(async () => undefined),
      shareText: jest.fn(async () => undefined),
      captureView: jest.fn(async () => 'file:///tmp/capture.png'),
    },
    printing: {
      createPdf: jest.fn(async () => 'file:///tmp/document.pdf'),
      printPdf: jest.fn(async () => undefined),
    },
    clipboard: { readText: jest.fn(async () => ''), writeText: jest.fn(async () => undefined) },
    links: {
      openUrl: jest.fn(async () => undefined),
      openSystemSettings: jest.fn(async () => undefined),
      getInitialUrl: jest.fn(async () => null),
    },
    ...serviceOverrides,
  };

  await fakes.entitlement.setSubscription(subscription);
  await Promise.all(tapes.map((tape) => saveTape(services.storage, tape)));
  const { connections } = await createStreaming(services);
  const signIns = Promise.all(connectedServices.map((service) => connections.connect(service)));
  await jest.advanceTimersByTimeAsync(3 * latencyMs);
  await signIns;
  fakes.streaming.clearRequests();
  return { services, fakes };
}

/** Reads the tapes from the device's storage, and not from the running app. */
export function getStoredTapes(device) {
  return [...device.services.storage.items]
    .filter(([key]) => key.startsWith('tape:'))
    .map(([, text]) => JSON.parse(text));
}

export function getLastSharedFile(device) {
  return device.services.sharing.shareFile.mock.lastCall[0];
}

/** The track titles on `side` of the first stored tape. */
export function getStoredTitles(device, side) {
  return getSideTracks(getStoredTapes(device)[0], side).map((track) => track.title);
}

/** Summarizes the playlists that the fake providers have recorded. */
export function getCreatedPlaylists(device) {
  return device.fakes.streaming.createdPlaylists.map(({ service, name, entries }) => ({
    service,
    name,
    titles: entries.map((song) => song.title),
  }));
}
