import { once } from 'node:events';
import { createServer, request as forward, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';

/** Returns true if it has dealt with the request. */
type Fault = (request: IncomingMessage, response: ServerResponse) => unknown;

/** A bad network in front of a test server. It counts the bytes of files that pass in each direction. */
export async function faultyProxy(target: string) {
  const line = {
    fault: null as Fault | null,
    /** Connections that carry file bytes are cut once this many have passed. */
    cutAt: Infinity,
    flipBytes: false,
    moved: 0,
    requests: 0,
  };

  const server = createServer((request, response) => {
    line.requests++;
    if (line.fault?.(request, response)) return;
    const { method, headers } = request;
    const onward = forward(target + request.url, { method, headers });
    const cut = () => [onward, response].forEach((end) => end.destroy());
    const count = (piece: Buffer) => (line.moved += piece.length) >= line.cutAt && cut();
    if (method === 'PATCH') request.on('data', count);
    request.pipe(onward).on('error', cut);
    response.on('close', () => response.writableFinished || cut());
    onward.on('response', (reply) => {
      if (reply.statusCode === 206) reply.on('data', (piece) => (line.flipBytes && (piece[0] ^= 1), count(piece)));
      reply.on('error', cut).pipe(response.writeHead(reply.statusCode ?? 502, reply.headers));
    });
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return Object.assign(line, {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    mend: () => Object.assign(line, { fault: null, cutAt: Infinity, flipBytes: false, moved: 0, requests: 0 }),
    stop: () => server.close().closeAllConnections(),
  });
}
