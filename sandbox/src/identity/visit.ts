/**
 * Does what a browser does between the app's sign-in button and the return to the app: follows
 * redirects, keeps cookies and fills in the account picker. Gives the first address that starts
 * with `stopAt`, without opening it.
 */
export async function walkThroughSignIn(
  startUrl: string,
  form: Record<string, string>,
  stopAt: string,
): Promise<URL> {
  const cookies = new Map<string, string>();
  let url = new URL(startUrl);
  let body: URLSearchParams | undefined;
  while (!url.href.startsWith(stopAt)) {
    const response = await fetch(url, {
      method: body ? 'POST' : 'GET',
      headers: { cookie: [...cookies.values()].join('; ') },
      redirect: 'manual',
      body,
    });
    for (const header of response.headers.getSetCookie()) {
      cookies.set(header.slice(0, header.indexOf('=')), header.slice(0, header.indexOf(';')));
    }
    const location = response.headers.get('location');
    const page = await response.text();
    if (!location && (body || !response.ok)) throw new Error(`${response.status}: ${page}`);
    if (location) url = new URL(location, url);
    body = location ? undefined : new URLSearchParams(form);
  }
  return url;
}
