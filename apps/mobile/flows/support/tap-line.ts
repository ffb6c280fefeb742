import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';

/** Stands between browsers and a test server, and keeps every byte that passes. */
export async function tapLine(serverUrl: string, { refuseWebSockets = false } = {}) {
  const streams: Buffer[][] = [];
  const sockets = new Set<Socket>();
  let refusals = 0;

  const proxy = createServer((browser) => {
    const server = connect(Number(new URL(serverUrl).port), '127.0.0.1');
    for (const [from, to] of [
      [browser, server],
      [server, browser],
    ]) {
      const stream: Buffer[] = [];
      streams.push(stream);
      sockets.add(from);
      from.on('error', () => to.destroy()).on('close', () => to.end());
      from.on('data', (piece: Buffer) => {
        if (refuseWebSockets && /^upgrade: websocket/im.test(piece.toString('latin1', 0, 2000))) {
          refusals++;
          return from.end('HTTP/1.1 418 Blocked\r\nContent-Length: 0\r\n\r\n');
        }
        stream.push(piece);
        to.write(piece);
      });
    }
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${(proxy.address() as AddressInfo).port}`,
    refusals: () => refusals,
    traffic: () => Buffer.concat(streams.flat()),
    stop() {
      proxy.close();
      for (const socket of sockets) socket.destroy();
    },
  };
}
