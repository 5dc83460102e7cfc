import { once } from 'node:events';
import path from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';

import cors from 'cors';
import express, { json as parseJsonBody, static as serveStatic } from 'express';
import { WebSocketServer } from 'ws';
import { z } from 'zod';

import { createAccountRoutes } from './accountRoutes.js';
import { createUnauthorizedError, HttpError } from './httpError.js';

const behaviorSchema = z.strictObject({
  delayMs: z.int().nonnegative().default(0),
  failure: z.enum(['fail', 'refuse', 'disconnect']).nullable().default(null),
});

const ERROR_CODES_BY_STATUS = {
  400: 'invalid_request',
  404: 'not_found',
  413: 'payload_too_large',
};

function sendError(error, request, response, next) {
  if (response.headersSent) return next(error);
  const code = error instanceof HttpError ? error.code : ERROR_CODES_BY_STATUS[error.status];
  response
    .status(error.status ?? 500)
    .json({ code: code ?? 'internal_error', message: error.message });
}

/**
 * Starts an in-memory stand-in for the Rust server. `onCode` receives `{ email, code }`.
 *
 * `setBehavior({ delayMs, failure })` replaces how later requests are treated: `failure` is 'fail'
 * (503), 'refuse' (401), 'disconnect' (no response) or null. `PUT /fake/behavior` takes the same
 * object as JSON.
 */
export async function startFakeServer({ host = '0.0.0.0', port = 0, catalogDirectory, onCode }) {
  const root = path.resolve(catalogDirectory);
  const { router, findSession } = createAccountRoutes(onCode);
  let behavior = behaviorSchema.parse({});

  function setBehavior(value) {
    const { data, error } = behaviorSchema.safeParse(value);
    if (error) throw new HttpError(400, 'invalid_request', z.prettifyError(error));
    behavior = data;
    return behavior;
  }

  async function applyBehavior(request, response, next) {
    const { delayMs, failure } = behavior;
    await delay(delayMs, undefined, { ref: false });
    if (failure === 'fail')
      throw new HttpError(503, 'service_unavailable', 'The service is unavailable, try again');
    if (failure === 'refuse') throw createUnauthorizedError();
    if (failure === 'disconnect') request.socket.destroy();
    else next();
  }

  const server = express()
    .use(cors(), parseJsonBody({ limit: '8mb' }))
    .put('/fake/behavior', (request, response) => response.json(setBehavior(request.body)))
    .use(applyBehavior, router)
    .get('/catalog/meta', (request, response) => response.sendFile('meta.json', { root }))
    .get('/catalog/release/:number', ({ params }, response) =>
      response.sendFile(`releases/${params.number}.json`, { root }),
    )
    .use('/photos', serveStatic(path.join(root, 'photos')))
    .use((request, response, next) => next(new HttpError(404, 'not_found', 'Not found')))
    .use(sendError)
    .listen(port, host);

  const socketServer = new WebSocketServer({ noServer: true, path: '/sync/live' });
  server.on('upgrade', (request, connection, head) => {
    const session = findSession(request);
    if (!session || behavior.failure) return connection.destroy();
    socketServer.handleUpgrade(request, connection, head, (socket) => {
      session.sockets.add(socket);
      socket.on('close', () => session.sockets.delete(socket)).on('error', console.error);
    });
  });
  await once(server, 'listening');

  return {
    url: `http://127.0.0.1:${server.address().port}`,
    setBehavior,
    async close() {
      socketServer.clients.forEach((socket) => socket.terminate());
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
