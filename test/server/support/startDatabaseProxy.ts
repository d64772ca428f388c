import { connect, createServer, type Socket } from 'node:net';
import { pipeline } from 'node:stream';

import { listenOnLoopback } from './listenOnLoopback';

export interface DatabaseProxy {
  databaseUrl: string;
  /** Drops the open connections, and every new one until `endOutage`. */
  startOutage(): void;
  endOutage(): void;
  /** Drops each connection when it sends `sqlText`, until `endOutage`. */
  disconnectOn(sqlText: string): void;
  close(): void;
}

/** A TCP proxy that simulates outages, so that no test stops the PostgreSQL server. */
export async function startDatabaseProxy(databaseUrl: string): Promise<DatabaseProxy> {
  const target = new URL(databaseUrl);
  const clients: Socket[] = [];
  let isDown = false;
  let fatalSqlText: string | null = null;

  const server = createServer((client) => {
    if (isDown) {
      client.destroy();
      return;
    }
    clients.push(client);
    const upstream = connect(Number(target.port || 5432), target.hostname);
    pipeline(client, upstream, client, () => upstream.destroy());
    client.on('data', (chunk) => {
      if (fatalSqlText && chunk.includes(fatalSqlText)) client.destroy();
    });
  });

  const proxyUrl = new URL(databaseUrl);
  proxyUrl.host = `127.0.0.1:${await listenOnLoopback(server)}`;

  return {
    databaseUrl: proxyUrl.href,
    startOutage() {
      isDown = true;
      for (const client of clients.splice(0)) client.destroy();
    },
    endOutage() {
      isDown = false;
      fatalSqlText = null;
    },
    disconnectOn(sqlText) {
      fatalSqlText = sqlText;
    },
    close: () => server.close(),
  };
}
