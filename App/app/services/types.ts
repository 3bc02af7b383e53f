import type { AxiosAdapter } from 'axios';

import type { ServerEvent } from '@avdar/domain';

export type Unsubscribe = () => void;
export type Subscribe<Value> = (
  listener: (value: Value) => void,
) => Unsubscribe;

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  getAllKeys(): Promise<string[]>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
}

/** Holds the serialized session. On the website, all tabs share it. */
export interface TokenStorage {
  read(): Promise<string | null>;
  write(value: string): Promise<void>;
  clear(): Promise<void>;
  /** Runs `task` while no other tab runs one. */
  runExclusive?<Result>(task: () => Promise<Result>): Promise<Result>;
  /** Reports writes by other tabs. */
  onExternalChange?: Subscribe<void>;
}

export interface Connection {
  type: 'wifi' | 'cellular' | 'ethernet' | 'none' | 'unknown';
  isMetered: boolean;
}

export interface NetworkMonitor {
  /** Reports the current connection, then every change. */
  onConnectionChange: Subscribe<Connection>;
}

export type PushMessage = Extract<ServerEvent, { type: 'order_changed' }>;

export interface PushService {
  /** Starts delivery. `onServerEvent` reports the events of the app's WebSocket. */
  register(onServerEvent: Subscribe<ServerEvent>): Promise<void>;
  onMessage: Subscribe<PushMessage>;
}

export interface ShareService {
  /** Resolves to `copied` where no share sheet exists and the link went to the clipboard. */
  shareLink(link: {
    url: string;
    title: string;
  }): Promise<'shared' | 'copied' | 'cancelled'>;
}

export interface PickedMedia {
  type: 'image' | 'video';
  /** A local URI that Image and Video can display. */
  uri: string;
  byteCount: number | null;
  durationSeconds: number | null;
  /** The value to append to a FormData. */
  file: Blob | { uri: string; name: string; type: string };
}

export type MediaPickerResult =
  | { status: 'picked'; items: PickedMedia[] }
  | { status: 'cancelled' | 'permission_denied' | 'unavailable' };

export interface MediaPicker {
  pickFromLibrary(maxCount: number): Promise<MediaPickerResult>;
  captureWithCamera(type: PickedMedia['type']): Promise<MediaPickerResult>;
}

export interface HapticService {
  trigger(feedback: 'selection' | 'success' | 'error'): void;
}

/** Everything that touches the outside world. Each entry point passes its own implementations. */
export interface Services {
  /** The server's origin, without `/api` or a trailing slash. */
  serverUrl: string;
  channel: 'app' | 'web';
  /** A BCP 47 tag. */
  deviceLocale: string;
  httpAdapter: AxiosAdapter;
  WebSocket: typeof WebSocket;
  /** Settings, drafts and the cart queue. */
  storage: KeyValueStorage;
  /** Server responses. Separate from `storage`, so a full or corrupt cache loses no edit. */
  cacheStorage: KeyValueStorage;
  tokenStorage: TokenStorage;
  networkMonitor: NetworkMonitor;
  pushService: PushService;
  shareService: ShareService;
  mediaPicker: MediaPicker;
  hapticService: HapticService;
}
