import { createEmitter } from './createEmitter';
import type { PushMessage, PushService } from './types';

/** Delivers order notices from the app's own WebSocket, so a closed app receives none. */
export function createSocketPushService(): PushService {
  const messages = createEmitter<PushMessage>();
  return {
    async register(onServerEvent) {
      onServerEvent(event => {
        if (event.type === 'order_changed') messages.emit(event);
      });
    },
    onMessage: messages.subscribe,
  };
}
