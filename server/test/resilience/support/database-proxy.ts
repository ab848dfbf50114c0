import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';
import { pipeline } from 'node:stream';
import { onTestFinished } from 'vitest';

export interface DatabaseProxy {
  databaseUrl: string;
  /** Closes every connection, and each new one until `endOutage`. */
  startOutage: () => void;
  endOutage: () => void;
  /** Keeps the current connections open but forwards nothing on them. */
  stallConnections: () => void;
}

/** Starts a TCP proxy to a test's database, until the current test finishes. */
export async function startDatabaseProxy(databaseUrl: string): Promise<DatabaseProxy> {
  const url = new URL(databaseUrl);
  const upstreamAddress = { host: url.hostname, port: Number(url.port || 5432) };
  const clientSockets: Socket[] = [];
  let isAvailable = true;

  const server = createServer((clientSocket) => {
    if (!isAvailable) {
      clientSocket.destroy();
      return;
    }
    clientSockets.push(clientSocket);
    // pipeline closes both sockets when either fails, which is all the handling that errors need.
    pipeline(clientSocket, connect(upstreamAddress), clientSocket, () => undefined);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  url.host = `127.0.0.1:${(server.address() as AddressInfo).port}`;

  const proxy: DatabaseProxy = {
    databaseUrl: url.href,
    startOutage: () => {
      isAvailable = false;
      clientSockets.forEach((socket) => socket.destroy());
    },
    endOutage: () => {
      isAvailable = true;
    },
    stallConnections: () => clientSockets.forEach((socket) => socket.unpipe()),
  };
  onTestFinished(() => {
    proxy.startOutage();
    server.close();
  });
  return proxy;
}
