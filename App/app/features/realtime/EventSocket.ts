import {
  type ClientMessage,
  HEARTBEAT_INTERVAL_MS,
  type ServerEvent,
} from '@avdar/domain';

import { calculateBackoffMs } from '@app/utils/backoff';

const CONNECT_TIMEOUT_MS = 10_000;
const HEARTBEAT_TIMEOUT_MS = HEARTBEAT_INTERVAL_MS + 10_000;
const MAX_RETRY_DELAY_MS = 30_000;

interface EventSocketOptions {
  createSocket(): WebSocket;
  onOpen(): void;
  onEvent(event: ServerEvent): void;
  onClose(code?: number): void;
}

/**
 * A WebSocket that reconnects with backoff and treats a missed heartbeat as a disconnection.
 * partysocket would do the first, but needs a global MessageEvent, which React Native lacks.
 */
export class EventSocket {
  isOpen = false;
  private socket?: WebSocket;
  private failureCount = 0;
  /** The connection timeout, heartbeat timeout or retry delay; only one applies at a time. */
  private timer?: ReturnType<typeof setTimeout>;

  constructor(private readonly options: EventSocketOptions) {}

  /** Replaces any current connection. */
  connect(): void {
    this.disconnect();
    const socket = this.options.createSocket();
    this.socket = socket;
    this.setTimer(() => this.handleClose(), CONNECT_TIMEOUT_MS);

    socket.onopen = () => {
      this.isOpen = true;
      this.setTimer(() => this.handleClose(), HEARTBEAT_TIMEOUT_MS);
      this.options.onOpen();
    };
    socket.onmessage = ({ data }) => {
      // Not reset on open: a server that accepts and then refuses the socket must still be backed off.
      this.failureCount = 0;
      this.setTimer(() => this.handleClose(), HEARTBEAT_TIMEOUT_MS);
      this.options.onEvent(JSON.parse(data));
    };
    socket.onclose = ({ code }) => this.handleClose(code);
  }

  disconnect(): void {
    clearTimeout(this.timer);
    this.isOpen = false;
    if (!this.socket) return;
    this.socket.onopen = this.socket.onmessage = this.socket.onclose = null;
    this.socket.close();
    this.socket = undefined;
  }

  /** Dropped while closed; `onOpen` sends the current subscriptions again. */
  send(message: ClientMessage): void {
    if (this.isOpen) this.socket?.send(JSON.stringify(message));
  }

  private handleClose(code?: number): void {
    this.disconnect();
    this.setTimer(
      () => this.connect(),
      calculateBackoffMs(this.failureCount++, MAX_RETRY_DELAY_MS),
    );
    this.options.onClose(code);
  }

  private setTimer(callback: () => void, delayMs: number): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(callback, delayMs);
  }
}
