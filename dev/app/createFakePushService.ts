import {
  createEmitter,
  createSocketPushService,
  type PushMessage,
  type PushService,
} from '@app/services';

interface FakePushService extends PushService {
  deliverMessage(message: PushMessage): void;
}

/** Delivers the server's order notices, and any message that a test or developer injects. */
export function createFakePushService(): FakePushService {
  const messages = createEmitter<PushMessage>();
  const socketService = createSocketPushService();
  socketService.onMessage(messages.emit);
  return {
    register: socketService.register,
    onMessage: messages.subscribe,
    deliverMessage: messages.emit,
  };
}
