import assert from 'node:assert/strict';
import { test } from 'node:test';

import { describeEachBackend } from './support/contract.js';
import { createEmail } from './support/devices.js';
import { buildItem } from './support/wireRows.js';

const CODE_INCORRECT = { status: 400, body: { code: 'code_incorrect', message: 'Code incorrect' } };

describeEachBackend(({ sendRequest, requestCode, verifyCode, signIn }) => {
  const getPullStatus = async (token) => (await sendRequest('GET', '/sync/pull', { token })).status;

  test('a wrong code is incorrect', async () => {
    const email = createEmail();
    const wrongCode = (await requestCode(email)) === '000000' ? '000001' : '000000';
    assert.deepEqual(await verifyCode(email, wrongCode), CODE_INCORRECT);
  });

  test('a code works once', async () => {
    const email = createEmail();
    const code = await requestCode(email);
    assert.equal((await verifyCode(email, code)).status, 200);
    assert.deepEqual(await verifyCode(email, code), CODE_INCORRECT);
  });

  test('an email is trimmed and lower-cased', async () => {
    const email = createEmail();
    assert.equal((await signIn(` ${email.toUpperCase()} `)).userId, (await signIn(email)).userId);
  });

  test('an invalid email is refused', async () => {
    const { status, body } = await sendRequest('POST', '/auth/request-code', {
      body: { email: 'gin' },
    });
    assert.deepEqual([status, body.code], [400, 'invalid_email']);
  });

  test('sign-out revokes a token and its renewal', async () => {
    const { token } = await signIn();
    const renewedToken = (await sendRequest('POST', '/auth/refresh', { token })).body.token;
    assert.equal(await getPullStatus(renewedToken), 200);
    await sendRequest('POST', '/auth/sign-out', { token });
    assert.deepEqual([await getPullStatus(token), await getPullStatus(renewedToken)], [401, 401]);
  });

  test('account deletion revokes every token and removes the rows', async () => {
    const email = createEmail();
    const [first, second] = [await signIn(email), await signIn(email)];
    await first.pushRows({ inventoryItems: [buildItem()] });
    await sendRequest('DELETE', '/account', { token: first.token });
    assert.equal(await getPullStatus(second.token), 401);
    assert.deepEqual((await (await signIn(email)).pullRows()).inventoryItems, []);
  });
});
