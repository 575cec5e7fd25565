import type { Server } from '@delivery-ops/backend/server';
import { stores } from '@delivery-ops/backend/database/tables/stores';
import type { Store } from '@delivery-ops/domain';
import { sql } from 'drizzle-orm';

const FOLDER = '/demo-documents/';

const kinds = {
  registration: 'Business registration',
  permit: 'Trading permit',
  tax: 'Tax certificate',
};

export function documentsAt(origin: string): Store['documents'] {
  return Object.entries(kinds).map(([name, kind]) => ({ kind, url: origin + FOLDER + name }));
}

/** The host is filled in when the demo starts. */
export const madeUpDocuments = documentsAt('http://localhost');

function pageFor(kind: string): string {
  return `<!doctype html>
<html lang="en">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${kind}</title>
<body style="font: 17px/1.5 Georgia, serif; max-width: 34em; margin: auto; padding: 1.5em">
<main style="border: 6px double; padding: 1.5em; text-align: center">
<h1>${kind}</h1>
<p>The holder is entered in the register of the Demo City Chamber of Trade and is in good standing.</p>
<p><em>Made up for the demo. It certifies nothing.</em></p>
</main>
</html>`;
}

/** Also repoints the stores' links, since the demo's address can differ from one run to the next. */
export async function serveDocuments({ app, context }: Server, origin: string): Promise<void> {
  for (const [name, kind] of Object.entries(kinds)) {
    app.get(FOLDER + name, { schema: { hide: true } }, (_, reply) =>
      reply.type('text/html; charset=utf-8').send(pageFor(kind)),
    );
  }
  const anyEarlier = `http://[^/"]+${FOLDER}`;
  await context.database.db.update(stores).set({
    documents: sql`regexp_replace(${stores.documents}::text, ${anyEarlier}, ${origin + FOLDER}, 'g')::jsonb`,
  });
}
