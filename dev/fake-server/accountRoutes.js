import { randomInt, randomUUID } from 'node:crypto';

import { Router } from 'express';

import { emailFormSchema } from '../../src/domain/signIn.js';
import { USER_TABLE_NAMES } from '../../src/domain/userTables.js';
import { createUnauthorizedError, HttpError } from './httpError.js';
import { createRowStore } from './rowStore.js';

const CODE_LIFETIME_MS = 10 * 60_000;
const MAX_PUSH_ROW_COUNT = 1000;
const TOKEN_REVOKED_CLOSE_CODE = 1008;

function parseEmail(body) {
  const { data } = emailFormSchema.safeParse(body);
  if (!data) throw new HttpError(400, 'invalid_email', 'Enter a valid email address');
  return data.email;
}

/** Sign-in and sync, in memory and without rate limits. */
export function createAccountRoutes(onCode) {
  const codesByEmail = new Map();
  const usersByEmail = new Map();
  const sessionsByToken = new Map();
  const router = Router();

  const findSession = ({ headers }) =>
    sessionsByToken.get(headers.authorization?.replace('Bearer ', ''));
  const listSessions = (user) =>
    [...new Set(sessionsByToken.values())].filter((session) => session.user === user);

  function requireSession(request) {
    const session = findSession(request);
    if (!session) throw createUnauthorizedError();
    return session;
  }

  function issueToken(session) {
    const token = randomUUID();
    sessionsByToken.set(token, session);
    return token;
  }

  function revokeSession(revokedSession) {
    for (const [token, session] of sessionsByToken) {
      if (session === revokedSession) sessionsByToken.delete(token);
    }
    revokedSession.sockets.forEach((socket) => socket.close(TOKEN_REVOKED_CLOSE_CODE));
  }

  router.post('/auth/request-code', (request, response) => {
    const email = parseEmail(request.body);
    const code = String(randomInt(1_000_000)).padStart(6, '0');
    codesByEmail.set(email, { code, expiresAt: Date.now() + CODE_LIFETIME_MS });
    onCode?.({ email, code });
    response.sendStatus(204);
  });

  router.post('/auth/verify', (request, response) => {
    const email = parseEmail(request.body);
    const issued = codesByEmail.get(email);
    if (!issued || issued.code !== request.body.code)
      throw new HttpError(400, 'code_incorrect', 'Code incorrect');
    if (Date.now() > issued.expiresAt)
      throw new HttpError(410, 'code_expired', 'Code expired, send again');
    codesByEmail.delete(email);
    const user = usersByEmail.get(email) ?? { id: randomUUID(), email, rowStore: createRowStore() };
    usersByEmail.set(email, user);
    response.json({
      token: issueToken({ user, sockets: new Set() }),
      userId: user.id,
      serverTime: new Date(),
    });
  });

  router.post('/auth/refresh', (request, response) => {
    response.json({ token: issueToken(requireSession(request)) });
  });

  router.post('/auth/sign-out', (request, response) => {
    revokeSession(requireSession(request));
    response.sendStatus(204);
  });

  router.delete('/account', (request, response) => {
    const { user } = requireSession(request);
    usersByEmail.delete(user.email);
    listSessions(user).forEach(revokeSession);
    response.sendStatus(204);
  });

  router.post('/sync/push', (request, response) => {
    const { user } = requireSession(request);
    const rowCount = USER_TABLE_NAMES.flatMap((table) => request.body[table] ?? []).length;
    if (rowCount > MAX_PUSH_ROW_COUNT) {
      throw new HttpError(413, 'too_many_rows', `A push holds at most ${MAX_PUSH_ROW_COUNT} rows`);
    }
    const result = user.rowStore.pushRows(request.body);
    if (rowCount > result.rejectedRows.length) {
      const sockets = listSessions(user).flatMap((session) => [...session.sockets]);
      sockets.forEach((socket) => socket.send('{"type":"changed"}'));
    }
    response.json(result);
  });

  router.get('/sync/pull', (request, response) => {
    const { user } = requireSession(request);
    // Query decoding turns the unescaped `+` of a UTC offset into a space.
    const since = request.query.since ? Date.parse(request.query.since.replace(' ', '+')) : 0;
    if (Number.isNaN(since))
      throw new HttpError(400, 'invalid_request', 'since is not an RFC 3339 time');
    response.json(user.rowStore.pullRows(since));
  });

  return { router, findSession };
}
