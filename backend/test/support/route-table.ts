import { fillPath, routes } from '@delivery-ops/domain';

export const allRoutes = Object.entries(routes).map(([name, route]) => ({ name, ...route }));

/** The route's path, with the same value for each of its parameters. */
export function pathWith({ path }, value) {
  const names = [...path.matchAll(/:(\w+)/g)].map(([, name]) => name);
  return fillPath(path, Object.fromEntries(names.map((name) => [name, value])));
}

/** Sends the text as it is, for bodies that `JSON.stringify` cannot make. */
export async function sendText(world, { token }, method, path, text) {
  const reply = await fetch(`${world.url}/api/v1${path}`, {
    method,
    body: text,
    headers: {
      'content-type': 'application/json',
      ...(token && { authorization: `Bearer ${token}` }),
    },
  });
  return { status: reply.status, body: await reply.json() };
}
