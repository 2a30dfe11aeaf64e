import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';

/** A loopback TCP proxy in front of the test database, which injects network faults. */
export async function startDatabaseProxy(databaseUrl: string) {
  const target = new URL(databaseUrl);
  const sockets = new Set<Socket>();
  const silencedSockets = new WeakSet<Socket>();
  let mode: 'forward' | 'reset' | 'discard' = 'forward';

  function forwardData(source: Socket, destination: Socket) {
    sockets.add(source.setNoDelay());
    source.on(
      'data',
      (data) => mode === 'forward' && !silencedSockets.has(source) && destination.write(data),
    );
    source.on('error', () => source.destroy());
    source.on('close', () => {
      sockets.delete(source);
      destination.destroy();
    });
  }

  const proxyServer = createServer((client) => {
    if (mode === 'reset') return void client.resetAndDestroy();
    const upstream = connect(Number(target.port || 5432), target.hostname);
    forwardData(client, upstream);
    forwardData(upstream, client);
  });
  await once(proxyServer.listen(0, '127.0.0.1'), 'listening');
  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${(proxyServer.address() as AddressInfo).port}`;

  const dropConnections = () => sockets.forEach((socket) => socket.destroy());
  return {
    databaseUrl: url.href,
    dropConnections,
    /** Drops the open connections and resets new ones. */
    startOutage() {
      mode = 'reset';
      dropConnections();
    },
    /** Keeps connections open and discards their data, like a host that lost power. */
    startPacketLoss() {
      mode = 'discard';
    },
    /** Discards the data of the open connections and forwards new ones, like a failover to another host. */
    silenceConnections() {
      sockets.forEach((socket) => silencedSockets.add(socket));
    },
    restoreForwarding() {
      if (mode === 'discard') dropConnections();
      mode = 'forward';
    },
    async stop() {
      dropConnections();
      await once(proxyServer.close(), 'close');
    },
  };
}
