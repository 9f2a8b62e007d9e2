import { once } from 'node:events';
import { connect, createServer } from 'node:net';

/** A TCP proxy in front of `databaseUrl` that can simulate an outage. */
export async function startDatabaseProxy(databaseUrl) {
  const target = new URL(databaseUrl);
  const sockets = new Set();
  let mode = 'forward';

  function relayData(source, destination) {
    sockets.add(source);
    source.on('data', (chunk) => mode === 'forward' && destination.write(chunk));
    source.on('error', () => destination.destroy());
    source.on('close', () => destination.destroy());
  }

  const server = createServer({ noDelay: true }, (client) => {
    if (mode === 'reset') return client.destroy();
    const upstream = connect({
      port: Number(target.port || 5432),
      host: target.hostname,
      noDelay: true,
    });
    relayData(client, upstream);
    relayData(upstream, client);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const proxyUrl = new URL(databaseUrl);
  proxyUrl.host = `127.0.0.1:${server.address().port}`;

  /** `reset` closes every connection, `drop` discards all data silently and `forward` recovers. */
  function setMode(newMode) {
    mode = newMode;
    if (mode !== 'drop') sockets.forEach((socket) => socket.destroy());
  }

  return {
    url: proxyUrl.href,
    setMode,
    stop() {
      setMode('reset');
      server.close();
    },
  };
}
