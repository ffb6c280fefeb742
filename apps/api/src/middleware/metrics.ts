import { once } from 'node:events';
import { createServer } from 'node:http';
import type { RequestHandler } from 'express';
import { collectDefaultMetrics, Counter, Gauge, Histogram, Registry } from 'prom-client';
import type { SocketServer } from '../lib/broadcaster';
import { routePattern } from './errors';

/** Serves Prometheus metrics on loopback. Labels are declared names and status codes, so they hold nothing personal. */
export async function serveMetrics(port: number, io: SocketServer, eventNames: string[]) {
  const registry = new Registry();
  const registers = [registry];
  collectDefaultMetrics({ register: registry });
  const requests = new Histogram({
    name: 'http_request_seconds',
    help: 'Time to answer a request',
    labelNames: ['route', 'status'],
    registers,
  });
  const events = new Counter({
    name: 'socket_events_total',
    help: 'Events from clients',
    labelNames: ['event'],
    registers,
  });
  const sockets: Gauge = new Gauge({
    name: 'socket_connections',
    help: 'Open sockets',
    registers,
    collect: () => sockets.set(io.sockets.sockets.size),
  });

  const declared = new Set(eventNames);
  const count = (event: string) => events.inc({ event: declared.has(event) ? event : 'unknown' });
  io.on('connection', (socket) => socket.onAny(count));

  const timeRequests: RequestHandler = (request, response, next) => {
    const stop = requests.startTimer();
    response.on('finish', () =>
      stop({ route: `${request.method} ${routePattern(request)}`, status: response.statusCode }),
    );
    next();
  };

  const server = createServer((_request, response) => {
    void registry.metrics().then((text) => response.setHeader('content-type', registry.contentType).end(text));
  });
  await once(server.listen(port, '127.0.0.1'), 'listening');
  return { timeRequests, close: () => void server.close() };
}
