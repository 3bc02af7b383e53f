import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';

export interface TcpProxy {
  port: number;
  /** Drops all traffic and closes nothing, like a host that lost power. */
  startPartition(): void;
  /** Forwards new connections. The existing ones stay silent, as after a failover. */
  endPartition(): void;
  close(): Promise<void>;
}

/** Forwards a free loopback port to `targetPort` on loopback. */
export async function startTcpProxy(targetPort: number): Promise<TcpProxy> {
  const sockets = new Set<Socket>();
  const peers = new Map<Socket, Socket>();
  let isPartitioned = false;

  function forwardSocket(socket: Socket): Socket {
    sockets.add(socket);
    return socket
      .setNoDelay()
      .on('data', chunk => peers.get(socket)?.write(chunk))
      .on('error', () => {})
      .on('close', () => {
        peers.get(socket)?.end();
        peers.delete(socket);
        sockets.delete(socket);
      });
  }

  const server = createServer(client => {
    forwardSocket(client);
    if (isPartitioned) return;
    const upstream = forwardSocket(connect(targetPort, '127.0.0.1'));
    peers.set(client, upstream).set(upstream, client);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    port: (server.address() as AddressInfo).port,
    startPartition() {
      isPartitioned = true;
      peers.clear();
    },
    endPartition() {
      isPartitioned = false;
    },
    async close() {
      for (const socket of sockets) socket.destroy();
      await once(server.close(), 'close');
    },
  };
}
