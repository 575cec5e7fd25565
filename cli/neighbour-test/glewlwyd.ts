import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { callbackUrlOf } from '@delivery-ops/backend/services/sign-in/authorization';
import { walkThroughSignIn } from '@delivery-ops/sandbox/identity/visit';
import { inject, onTestFailed } from 'vitest';
import { clientFor, ok } from '../../backend/test/support/world';
import { startProcess } from '../test/support/serve';
import { folderWith, freeAddress } from './programs';

const CLIENT = { OIDC_CLIENT_ID: 'delivery-ops', OIDC_CLIENT_SECRET: 'made-up-secret' };
const SCOPES = ['openid', 'email', 'profile'];
/** That of the administrator in a new Glewlwyd database, and here of every account. */
const PASSWORD = 'password';

async function startEmpty() {
  const origin = `http://${await freeAddress()}`;
  const modules = inject('glewlwydModules');
  const cwd = await folderWith(`
    port=${new URL(origin).port}; bind_address="127.0.0.1"; external_url="${origin}"
    api_prefix="api"; login_url="login.html"; cookie_secure=0; hash_algorithm="SHA512"
    log_mode="console"; log_level="INFO"; admin_scope="g_admin"; profile_scope="g_profile"
    user_module_path="${modules}/user"; user_middleware_module_path="none"
    client_module_path="${modules}/client"; plugin_module_path="${modules}/plugin"
    user_auth_scheme_module_path="${modules}/scheme"
    database={ type="sqlite3"; path="accounts.db" }`);
  mkdirSync(join(cwd, 'none'));
  const schema = join(modules, '../../share/dbconfig-common/data/glewlwyd/install/sqlite3');
  execFileSync('sqlite3', ['accounts.db'], { cwd, input: readFileSync(schema) });
  const { output } = await startProcess('glewlwyd', ['-c', 'config'], { cwd }, /Glewlwyd started/);
  onTestFailed(() => console.error(output()));
  return origin;
}

async function logIn(origin, username) {
  const { call } = clientFor(`${origin}/api`);
  const { headers } = await call('POST', '/auth', { username, password: PASSWORD });
  const cookie = headers.get('set-cookie').split(';')[0];
  return { cookie, call: (method, path, body) => ok(call(method, path, body, { cookie })) };
}

/** Glewlwyd has no `email_verified` of its own, so it becomes a property of users, and a claim. */
async function configure(origin, publicUrl, accounts) {
  const { call } = await logIn(origin, 'admin');
  const users = await call('GET', '/mod/user/database');
  users.parameters['data-format'].verified = { multiple: false, read: true, write: true };
  await call('PUT', '/mod/user/database', users);
  await call('PUT', '/mod/user/database/reset');
  await call('PUT', '/scope/openid', { password_required: true });
  for (const name of SCOPES.slice(1))
    await call('POST', '/scope', { name, password_required: true });

  await call('POST', '/mod/plugin', {
    module: 'oidc',
    name: 'oidc',
    parameters: {
      iss: `${origin}/api/oidc`,
      'jwt-type': 'rsa',
      'jwt-key-size': '256',
      key: readFileSync(inject('tls').key, 'utf8'),
      cert: readFileSync(inject('tls').certificate, 'utf8'),
      'access-token-duration': 3600,
      'auth-type-code-enabled': true,
      'pkce-allowed': true,
      'pkce-required': true,
      'allowed-scope': SCOPES,
      'email-claim': 'mandatory',
      claims: [
        {
          name: 'email_verified',
          'user-property': 'verified',
          type: 'boolean',
          'boolean-value-true': 'yes',
          'boolean-value-false': 'no',
          mandatory: true,
        },
      ],
    },
  });
  await call('POST', '/client', {
    client_id: CLIENT.OIDC_CLIENT_ID,
    client_secret: CLIENT.OIDC_CLIENT_SECRET,
    confidential: true,
    authorization_type: ['code'],
    token_endpoint_auth_method: ['client_secret_post'],
    redirect_uri: [callbackUrlOf(publicUrl)],
  });
  for (const { email, verified } of accounts) {
    await call('POST', '/user', {
      username: email,
      email,
      verified,
      password: PASSWORD,
      scope: SCOPES,
    });
  }
}

/** Gives the settings for `serve`, and a `walk` for `signInAt`. */
export async function startGlewlwyd(publicUrl, accounts) {
  const origin = await startEmpty();
  await configure(origin, publicUrl, accounts);

  /** Makes the calls that Glewlwyd's login page makes. */
  async function walk(startUrl, { email }, stopAt) {
    const loginPage = await walkThroughSignIn(startUrl, {}, `${origin}/login.html`);
    const { call, cookie } = await logIn(origin, email);
    await call('PUT', `/auth/grant/${CLIENT.OIDC_CLIENT_ID}`, { scope: SCOPES.join(' ') });
    const onward = `${loginPage.searchParams.get('callback_url')}&g_continue`;
    const { headers } = await fetch(onward, { headers: { cookie }, redirect: 'manual' });
    return walkThroughSignIn(headers.get('location'), {}, stopAt);
  }
  return { settings: { ...CLIENT, OIDC_ISSUER: `${origin}/api/oidc` }, walk };
}
