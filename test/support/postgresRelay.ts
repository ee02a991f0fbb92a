import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { pipeline } from 'node:stream';

const LOOPBACK_HOST = '127.0.0.1';

/** A TCP relay on loopback that can make PostgreSQL unreachable for one test. */
export const startPostgresRelay = async (databaseUrl: string) => {
  const target = new URL(databaseUrl);
  const sockets = new Set<Socket>();
  let isReachable = true;

  const server = createServer((socket) => {
    if (!isReachable) {
      socket.resetAndDestroy();
      return;
    }
    sockets.add(socket);
    const upstream = connect(Number(target.port || 5432), target.hostname);
    pipeline(socket, upstream, socket, () => sockets.delete(socket));
  });
  await once(server.listen(0, LOOPBACK_HOST), 'listening');

  const relayUrl = new URL(databaseUrl);
  relayUrl.host = `${LOOPBACK_HOST}:${(server.address() as AddressInfo).port}`;

  const disconnect = () => {
    isReachable = false;
    sockets.forEach((socket) => socket.destroy());
  };

  return {
    url: relayUrl.href,
    /** Closes every connection, and resets new ones until reconnect. */
    disconnect,
    reconnect: () => {
      isReachable = true;
    },
    stop: async () => {
      disconnect();
      await once(server.close(), 'close');
    },
  };
};
