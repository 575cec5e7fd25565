import { API_PREFIX, routes } from '@delivery-ops/domain';
import type { Page } from 'playwright-core';

/** Each choice in a reply, wherever its schema has one, becomes one that no app has heard of. */
function withNewValues(value, schema) {
  if (value === null || !schema) return value;
  if (schema.enum) return 'somethingNew';
  if (schema.anyOf) return withNewValues(value, schema.anyOf[0]);
  if (Array.isArray(value)) return value.map((item) => withNewValues(item, schema.items));
  if (typeof value !== 'object') return value;
  const fields = Object.entries(value).map(([key, field]) => [
    key,
    withNewValues(field, schema.properties?.[key]),
  ]);
  // A record by vertical, say, gains a key.
  if (schema.propertyNames?.enum) fields.push(['somethingNew', fields[0]?.[1]]);
  return Object.fromEntries(fields);
}

/** Answers every read but that of the person's own record as a much newer server might. */
export async function answerAsNewerServer(page: Page): Promise<void> {
  const reads = Object.values(routes)
    .filter((route) => route.method === 'GET' && !route.repliesWith && route !== routes.getMe)
    // The pattern added last wins, and `/orders/:id` also fits `/orders/anything`.
    .sort((a, b) => Number(b.path.includes(':')) - Number(a.path.includes(':')));
  for (const { path, output } of reads) {
    const address = new RegExp(`${API_PREFIX}${path.replace(/:\w+/g, '[^/?]+')}(\\?|$)`);
    await page.route(address, async (route) => {
      const response = await route.fetch();
      await route.fulfill({
        status: response.status(),
        json: withNewValues(await response.json(), output.toJSONSchema()),
      });
    });
  }
}
