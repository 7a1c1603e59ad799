import type { RefObject } from 'react';
import type { View } from 'react-native';

import type { CreateUuid } from '@/src/tape/types';

import type { AppleMusicAuthorizer, SpotifyAuthorizer } from './authorizers';
import type { EntitlementService } from './entitlementService';

/** Values fixed at build time. `undefined` makes that service unavailable in the build. */
export type BuildConfig = {
  spotifyClientId: string | undefined;
  appleDeveloperToken: string | undefined;
};

export type DeviceInfo = {
  appVersion: string;
  /** ISO 3166-1 alpha-2, upper case. */
  regionCode: string;
};

export type Fetch = (url: string, init?: RequestInit) => Promise<Response>;

export type NetworkService = {
  /** Calls `listener` with the current state and on each change. Returns an unsubscribe function. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
};

/** The subset of AsyncStorage that the app uses. */
export type KeyValueStorage = {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
};

export type SecureStorage = Pick<KeyValueStorage, 'getItem' | 'setItem' | 'removeItem'>;

export type FileService = {
  /** Opens the system file picker. Returns the file's URI, or `null` when the user cancels. */
  pickFile(): Promise<string | null>;
  /** Returns `null`, without reading the content, when the file is larger than `maxBytes`. */
  readFile(uri: string, maxBytes: number): Promise<Uint8Array | null>;
  /** Reads a bundled asset, such as a font. `assetModule` is the value of its import. */
  readAssetBase64(assetModule: number): Promise<string>;
  /** Lists the URIs of the copies that iOS has delivered to the app's Inbox directory. */
  listInboxFiles(): Promise<string[]>;
  /** Deletes `uri` if it is a direct child of the Inbox directory, and ignores any other URI. */
  deleteInboxFile(uri: string): Promise<void>;
};

export type FileType = { extension: string; mimeType: string; uti: string };

export type OutgoingFile = {
  name: string;
  type: FileType;
  /** Text to write, or the URI of a temporary file to send under `name`. */
  content: { text: string } | { uri: string };
};

export type ShareService = {
  /** Resolves when the share sheet closes, whether or not the user sent the file. */
  shareFile(file: OutgoingFile): Promise<void>;
  shareText(message: string): Promise<void>;
  /** Renders a mounted view to a temporary PNG file and returns its URI. */
  captureView(view: RefObject<View | null>): Promise<string>;
};

export type PrintDocument = { html: string; widthPt: number; heightPt: number };

export type PrintService = {
  /** Renders `document` to a temporary PDF file and returns its URI. */
  createPdf(document: PrintDocument): Promise<string>;
  /** Opens the system print dialog. Also resolves when the user cancels. */
  printPdf(uri: string): Promise<void>;
};

export type ClipboardService = {
  readText(): Promise<string>;
  writeText(text: string): Promise<void>;
};

type AlertButton<Id extends string> = {
  id: Id;
  label: string;
  style?: 'cancel' | 'destructive';
};

export type AlertRequest<Id extends string> = {
  title: string;
  message?: string;
  /** At most three, which is Android's limit. */
  buttons: AlertButton<Id>[];
};

export type AlertService = {
  /** Resolves with the pressed button's `id`, or `null` when the alert is dismissed. */
  showAlert<Id extends string>(request: AlertRequest<Id>): Promise<Id | null>;
};

export type LinkService = {
  /** Rejects when no installed app handles `url`. */
  openUrl(url: string): Promise<void>;
  openSystemSettings(): Promise<void>;
  getInitialUrl(): Promise<string | null>;
};

/** Everything that leaves the JavaScript process. An entry point supplies the implementations. */
export type Services = {
  config: BuildConfig;
  device: DeviceInfo;
  createUuid: CreateUuid;
  fetch: Fetch;
  network: NetworkService;
  spotifyAuthorizer: SpotifyAuthorizer;
  /** `null` on Android, where no user token is available and only the catalogue works. */
  appleMusicAuthorizer: AppleMusicAuthorizer | null;
  entitlement: EntitlementService;
  storage: KeyValueStorage;
  secureStorage: SecureStorage;
  files: FileService;
  sharing: ShareService;
  printing: PrintService;
  clipboard: ClipboardService;
  alerts: AlertService;
  links: LinkService;
};
