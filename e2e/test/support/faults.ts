import axe from 'axe-core';
import type { Page } from 'playwright-core';

/** What axe rates serious or critical on the screen in sight, one line for each element. */
export async function accessFaults(page: Page): Promise<string[]> {
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  const { violations } = await page.evaluate<axe.AxeResults>(
    "axe.run({ resultTypes: ['violations'] })",
  );
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`),
    );
}

/** Text that reaches past the side of its card or the window. Pills and maps scroll, so they may. */
export function overflows(page: Page): Promise<string[]> {
  return page.locator('[dir=auto]:visible').evaluateAll((texts) =>
    texts
      .filter((text) => {
        if (text.closest('[role=radiogroup], .leaflet-container')) return false;
        const { left, right } = text.getBoundingClientRect();
        const room = (text.closest('.rounded-lg') ?? document.body).getBoundingClientRect();
        return left < room.left - 1 || right > room.right + 1;
      })
      .map((text) => `overflows: ${text.outerHTML}`),
  );
}

/** Gathers, from now on, the console's complaints and every call to a host other than `ownHost`. */
export function watchForFaults(page: Page, ownHost: string): string[] {
  const faults: string[] = [];
  function noteCall(call: { url(): string }): void {
    const { host } = new URL(call.url());
    if (host && host !== ownHost) faults.push(`contacted: ${call.url()}`);
  }
  page.on('request', noteCall).on('websocket', noteCall);
  page.on('console', (message) => {
    if (['error', 'warning'].includes(message.type())) faults.push(`console: ${message.text()}`);
  });
  return faults;
}

/** Amounts, words of an ordinary length and tab labels that break across lines. */
export function brokenText(page: Page): Promise<string[]> {
  return page.locator('[dir=auto]:visible').evaluateAll((texts) =>
    texts.flatMap((element) => {
      const unbreakable = element.closest('[role=tab]')
        ? /.+/g
        : /\d[\d,]*\.\d\d|(?<!\S)\p{L}{2,14}(?!\S)/gu;
      const nodes = [...element.childNodes].filter((node) => node instanceof Text);
      return nodes.flatMap((node) =>
        [...node.data.matchAll(unbreakable)]
          .filter(({ 0: word, index }) => {
            const range = new Range();
            range.setStart(node, index);
            range.setEnd(node, index + word.length);
            return new Set([...range.getClientRects()].map(({ top }) => top)).size > 1;
          })
          .map(([word]) => `breaks: ${word} in ${element.textContent}`),
      );
    }),
  );
}
