import type { StaffMember } from '@delivery-ops/domain';
import type { Look } from '../../components/Icon';

export function staffLook({ active, authSubject }: StaffMember): Look {
  if (!active) return { label: 'Disabled', icon: 'ban-outline', tone: 'red' };
  return authSubject === null
    ? { label: 'Invited', icon: 'mail-outline', tone: 'amber' }
    : { label: 'Active', icon: 'checkmark-circle-outline', tone: 'green' };
}
