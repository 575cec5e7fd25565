import { roles, type SignedInStaff } from '@delivery-ops/domain';
import { APP_VERSION } from '../../config/settings';

function isBelow(version: string, least: string): boolean {
  const parts = version.split('.').map((part) => parseInt(part) || 0);
  const leads = least.split('.').map((part, index) => (parts[index] ?? 0) - Number(part));
  return (leads.find((lead) => lead !== 0) ?? 0) < 0;
}

/** The server says that this app is too old, or has given the person a role that it does not know. */
export function needsNewerApp({ minAppVersion, role }: SignedInStaff): boolean {
  return (
    !roles.includes(role) || (minAppVersion !== undefined && isBelow(APP_VERSION, minAppVersion))
  );
}
