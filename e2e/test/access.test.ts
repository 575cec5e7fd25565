import { expect, test } from 'vitest';
import { acceptedOrder, onlineRider } from '../../mobile/test/support/dispatch';
import { accessFaults } from './support/axe';
import { button, text } from './support/browser';
import { setUpWebApp } from './support/suite';

const app = setUpWebApp();

test.each(['light', 'dark'] as const)(
  'axe finds nothing serious in dispatch, %s',
  async (colorScheme) => {
    const phone = { colorScheme, viewport: { width: 360, height: 640 } };
    const order = await acceptedOrder(app.standIn);
    await onlineRider(app.standIn, { name: `Full ${colorScheme}`, activeOrders: 3 });

    const signedOut = await app.open('/', phone);
    await button(signedOut, 'Sign in with your organisation').waitFor();
    const faults = await accessFaults(signedOut);

    const page = await app.openAs('opsLead', '/', phone);
    async function inspect(landmark: string): Promise<void> {
      await text(page, landmark).waitFor();
      faults.push(...(await accessFaults(page)));
    }
    await inspect('Waiting longest');
    await page.getByRole('tab', { name: 'More' }).click();
    await inspect('Sign out');
    await page.getByRole('tab', { name: 'Orders' }).click();
    await inspect(order.code);
    await text(page, order.code).click();
    await inspect('Timeline');
    await button(page, 'Assign rider').click();
    await inspect(`Full ${colorScheme}`);

    expect(faults).toEqual([]);
  },
);
