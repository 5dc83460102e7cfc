import { AxeBuilder } from '@axe-core/playwright';

import { TABLET } from './support/Device.js';
import { expect, test } from './support/fixtures.js';
import { SCREEN_SEQUENCES } from './support/screenSequences.js';

const SMALL_PHONE = { width: 320, height: 568 };

async function listViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .withTags(['wcag2a', 'wcag2aa', 'wcag21aa'])
    // These two are about the Tab key in a browser, which the app is not built for.
    .disableRules(['aria-hidden-focus', 'scrollable-region-focusable'])
    .analyze();
  return violations.map(({ id, nodes }) => `${id}: ${nodes[0].html} ${nodes[0].failureSummary}`);
}

for (const [colorScheme, viewport] of Object.entries({ light: SMALL_PHONE, dark: TABLET })) {
  test.describe(`${colorScheme}, ${viewport.width} wide`, () => {
    test.use({ colorScheme, viewport });

    for (const [area, visitScreens] of Object.entries(SCREEN_SEQUENCES)) {
      test(`the ${area} screens have no WCAG AA violation`, async ({
        connectedDevice: device,
        server,
      }) => {
        for await (const screenName of visitScreens(device, server)) {
          // Polled, because text has less contrast while it fades in.
          await expect.poll(() => listViolations(device.page), screenName).toEqual([]);
        }
      });
    }
  });
}
