import { EventEmitter, once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

const CODE_PATTERN = /code is (\d{6})/;
const CODE_TIMEOUT_MS = 15_000;

/**
 * Starts an SMTP server on loopback that collects sign-in codes instead of delivering them.
 * @param {{ onCode?: (mail: { email: string, code: string }) => void }} [options]
 */
export async function startMailCatcher({ onCode } = {}) {
  const unreadCodes = new Map();
  const arrivals = new EventEmitter().setMaxListeners(0);

  async function receiveMessage(stream, email) {
    const code = CODE_PATTERN.exec(await text(stream))?.[1];
    if (!code) throw new Error(`The message does not match ${CODE_PATTERN}`);
    unreadCodes.set(email, code);
    arrivals.emit('code');
    onCode?.({ email, code });
  }

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, { envelope }, callback) {
      receiveMessage(stream, envelope.rcptTo[0].address).then(callback, callback);
    },
  });
  // Without a listener, one reset client connection would end the process.
  smtpServer.on('error', (error) => console.error(`Mail catcher: ${error.message}`));
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  return {
    smtpUrl: `smtp://127.0.0.1:${listener.address().port}`,

    /** Resolves with the newest unread code for `email`, whether or not it has arrived yet. */
    async waitForCode(email) {
      const signal = AbortSignal.timeout(CODE_TIMEOUT_MS);
      while (!unreadCodes.has(email)) await once(arrivals, 'code', { signal });
      const code = unreadCodes.get(email);
      unreadCodes.delete(email);
      return code;
    },

    close: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
