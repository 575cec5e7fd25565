// Remakes docs/screens.png from a running demo: node scripts/screenshots.js [address]
import { chromium } from 'playwright-core';

const address = process.argv[2] ?? 'http://127.0.0.1:4000';
const phone = { width: 390, height: 844 };
const browser = await chromium.launch({
  executablePath: process.env.CHROMIUM_PATH ?? '/usr/bin/chromium',
});
const page = await browser.newPage({ viewport: phone });
const press = (name) =>
  page.getByRole('button', { name }).filter({ visible: true }).first().click();

const shots = [];
async function shoot(colorScheme) {
  await page.emulateMedia({ colorScheme });
  await page.waitForTimeout(3000);
  shots.push(await page.screenshot());
}

await page.goto(address);
await press('Sign in with');
await press('admin@example.test');
await page.getByRole('tablist').waitFor();
await press('Dismiss alert');
await shoot('light');
await press('Dispatch');
await shoot('light');
await page.getByRole('tab', { name: 'Orders' }).click();
await shoot('light');
await press(/Assigned/);
await shoot('dark');
await page.getByRole('tab', { name: 'Finance' }).click();
await press(/^Resolve/);
await press(/Failed/);
await shoot('dark');

const strip = await browser.newPage({
  viewport: { width: shots.length * (phone.width + 16) + 16, height: phone.height + 32 },
});
const images = shots.map(
  (shot) =>
    `<img style="border-radius:24px" src="data:image/png;base64,${shot.toString('base64')}">`,
);
await strip.setContent(
  `<body style="display:flex;gap:16px;margin:16px;background:#E8EAF5">${images.join('')}</body>`,
);
await strip.screenshot({ path: 'docs/screens.png' });
await browser.close();
