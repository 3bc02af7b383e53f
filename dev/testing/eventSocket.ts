import { once } from 'node:events';

import { WebSocket } from 'ws';

import type { ClientMessage, ServerEvent } from '@avdar/domain';

import type { ApiClient } from './apiClient';

export interface EventSocket {
  socket: WebSocket;
  /** Events received after authentication, in order. */
  events: ServerEvent[];
  closeCode: Promise<number>;
  send(message: ClientMessage): void;
}

/** Connects to `/api/events`, and authenticates if `client` has a token. */
export async function openEventSocket(client: ApiClient): Promise<EventSocket> {
  const socket = new WebSocket(`${client.baseUrl}/api/events`);
  const send = (message: ClientMessage): void =>
    socket.send(JSON.stringify(message));
  const closeCode = new Promise<number>(resolve =>
    socket.once('close', resolve),
  );
  await once(socket, 'open');

  const events: ServerEvent[] = [];
  socket.on('message', data => events.push(JSON.parse(String(data))));
  if (client.token) {
    send({ type: 'authenticate', token: client.token });
    await Promise.race([once(socket, 'message'), closeCode]);
    events.shift();
  }
  return { socket, events, closeCode, send };
}
