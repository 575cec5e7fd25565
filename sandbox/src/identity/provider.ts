import { generateKeyPairSync, randomUUID } from 'node:crypto';
import type { IncomingMessage, RequestListener, ServerResponse } from 'node:http';
import { text } from 'node:stream/consumers';
import type { IdentitySettings } from '@delivery-ops/backend/providers/identity';
import Provider, { type Configuration } from 'oidc-provider';
import { z } from 'zod';
import { emailOf, staffAccounts, subjectOf, visitorAccount } from './accounts';
import { accountPickerPage, expiredPage } from './pages';
import { keepInMemory } from './storage';

const PICKER_PATH = '/choose-account/';
const LIFETIME_SECONDS = 600;

export interface StandInIdentity {
  /** What the backend needs in order to use this provider. */
  settings: IdentitySettings;
  /** Answers every request under the issuer's address. */
  listener: RequestListener;
}

/** A real OpenID Connect provider that lets anyone in as anyone. */
export function standInIdentity(issuer: string, callbackUrl: string): StandInIdentity {
  const settings = { issuer, clientId: 'delivery-ops', clientSecret: randomUUID() };
  const mountPath = new URL(issuer).pathname.replace(/\/$/, '');
  const provider = new Provider(issuer, {
    ...behaviour(),
    clients: [
      {
        client_id: settings.clientId,
        client_secret: settings.clientSecret,
        redirect_uris: [callbackUrl],
        token_endpoint_auth_method: 'client_secret_post',
        id_token_signed_response_alg: 'ES256',
      },
    ],
    interactions: { url: (_, { uid }) => mountPath + PICKER_PATH + uid },
  });
  const answerProtocol = provider.callback();

  const listener: RequestListener = (request, response) => {
    const originalUrl = request.url ?? '';
    const url = originalUrl.slice(mountPath.length);
    if (url.startsWith(PICKER_PATH)) {
      pickAccount(provider, request, response).catch(() => sendPage(response, 400, expiredPage()));
    } else {
      // The provider works out where it is mounted from the difference between these two.
      void answerProtocol(Object.assign(request, { originalUrl, url }), response);
    }
  };
  return { settings, listener };
}

function behaviour(): Configuration {
  const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const lifetimes = ['AccessToken', 'Grant', 'IdToken', 'Interaction', 'Session'];
  return {
    adapter: keepInMemory,
    jwks: { keys: [privateKey.export({ format: 'jwk' })] },
    cookies: { keys: [randomUUID()] },
    ttl: Object.fromEntries(lifetimes.map((kind) => [kind, LIFETIME_SECONDS])),
    claims: { email: ['email', 'email_verified'], profile: ['name'] },
    features: { devInteractions: { enabled: false }, rpInitiatedLogout: { enabled: false } },
    expiresWithSession: () => false,
    clientBasedCORS: () => false,
    renderError(context) {
      context.type = 'html';
      context.body = expiredPage();
    },
    findAccount(_, sub) {
      const email = emailOf(sub);
      const name = [...staffAccounts, visitorAccount].find((it) => it.email === email)?.name;
      return { accountId: sub, claims: () => ({ sub, email, email_verified: true, name }) };
    },
  };
}

async function pickAccount(
  provider: Provider,
  request: IncomingMessage,
  response: ServerResponse,
): Promise<void> {
  const { params } = await provider.interactionDetails(request, response);
  if (request.method !== 'POST') return sendPage(response, 200, accountPickerPage());

  const form = new URLSearchParams(await text(request));
  if (form.has('cancel')) {
    return provider.interactionFinished(request, response, { error: 'access_denied' });
  }
  const email = form.get('email')?.trim() ?? '';
  if (!z.email().safeParse(email).success) return sendPage(response, 400, accountPickerPage(email));

  const accountId = subjectOf(email);
  const grant = new provider.Grant({ accountId, clientId: String(params.client_id) });
  grant.addOIDCScope(String(params.scope));
  const consent = { grantId: await grant.save() };
  return provider.interactionFinished(request, response, { login: { accountId }, consent });
}

function sendPage(response: ServerResponse, status: number, html: string): void {
  response.writeHead(status, {
    'content-type': 'text/html; charset=utf-8',
    'content-security-policy': "default-src 'none'; style-src 'unsafe-inline'; img-src data:",
    'cross-origin-opener-policy': 'same-origin',
    'cache-control': 'no-store',
  });
  response.end(html);
}
