import { expect, test } from './support/fixtures.js';

async function likeNegroni(device) {
  await device.openRecipe('Negroni');
  await device.pressButton('Like, 0');
  await device.pressButton('Back');
}

test('a swipe deletes a journal entry and Undo restores it', async ({ device }) => {
  await likeNegroni(device);
  await device.openTab('Journal');

  const entry = device.getByTestId('journal-entry');
  // Hovering waits until the row has stopped moving.
  await entry.hover();
  const { y } = await entry.boundingBox();
  await device.page.mouse.move(340, y + 30);
  await device.page.mouse.down();
  await device.page.mouse.move(100, y + 30, { steps: 12 });
  await device.page.mouse.up();
  await expect(device.getByText('Your tasting history starts here')).toBeVisible();

  await device.pressButton('Undo');
  await expect(entry).toContainText('Negroni');
});

test('an exported backup restores the records on another device', async ({ launchDevice }) => {
  const [oldDevice, newDevice] = [await launchDevice(), await launchDevice()];
  await likeNegroni(oldDevice);
  await oldDevice.pressButton('Settings');
  const [download] = await Promise.all([
    oldDevice.page.waitForEvent('download'),
    oldDevice.pressButton('Export'),
  ]);

  await newDevice.pressButton('Settings');
  const [chooser] = await Promise.all([
    newDevice.page.waitForEvent('filechooser'),
    newDevice.pressButton('Import'),
  ]);
  await chooser.setFiles(await download.path());
  await newDevice.pressButton('Back');
  await newDevice.openRecipe('Negroni');

  await expect(newDevice.getByRole('button', 'Like, 1')).toBeVisible();
});

test('records merged at sign-in stay after the account is deleted', async ({
  connectedDevice: device,
  server,
}) => {
  await likeNegroni(device);
  await device.requestCode('owner@example.com');
  await device.getByRole('textbox', 'Code').fill(await server.receiveCode('owner@example.com'));
  await device.pressButton('Merge');
  await expect(device.getByText(/^Last synced/)).toBeVisible();

  await device.pressButton('Delete account');
  await device.pressButton('Delete');
  await expect(device.getByText('Signed out')).toBeVisible();

  await device.pressButton('Back');
  await device.openTab('Journal');
  await expect(device.getByTestId('journal-entry')).toContainText('Negroni');
});

test('a wrong sign-in code shows "Code incorrect"', async ({ connectedDevice: device, server }) => {
  await device.requestCode('owner@example.com');
  const code = await server.receiveCode('owner@example.com');

  await device.getByRole('textbox', 'Code').fill(code === '000000' ? '111111' : '000000');

  await expect(device.getByText('Code incorrect')).toBeVisible();
});

test('after "All photos", an unseen recipe has its picture offline', async ({
  connectedDevice: device,
}) => {
  await device.pressButton('Settings');
  await device.getByRole('radio', 'All photos').click();
  await expect(device.getByText(/^(\d{4}) of \1 saved, using/)).toBeVisible({ timeout: 90_000 });

  await device.setOffline(true);
  await device.pressButton('Back');
  await device.openRecipe('Zombie');

  await expect(device.getByRole('img', 'Photo of Zombie')).toHaveAttribute('aria-busy', 'false');
});
