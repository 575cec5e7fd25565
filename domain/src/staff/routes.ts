import { z } from 'zod';
import { byId, nothing } from '../fields';
import { pageOf, pageQuery } from '../paging';
import type { RouteTable } from '../route-spec';
import { staffChange, staffInvitation, staffMember } from './schemas';

export const staffRoutes = {
  listStaff: {
    method: 'GET',
    path: '/staff',
    access: 'staff.manage',
    summary: 'Staff, newest first',
    query: pageQuery,
    output: pageOf(staffMember),
    refreshOn: ['staff'],
  },
  getStaffMember: {
    method: 'GET',
    path: '/staff/:id',
    access: 'staff.manage',
    summary: 'A staff member',
    params: byId,
    output: staffMember,
    refreshOn: ['staff'],
  },
  inviteStaffMember: {
    method: 'POST',
    path: '/staff',
    access: 'staff.manage',
    summary: 'Invite someone by e-mail',
    body: staffInvitation,
    output: staffMember.extend({
      mail: z
        .enum(['sent', 'failed', 'none'])
        .describe('Whether the mail server took the invitation; `none` when none is configured'),
    }),
  },
  changeStaffMember: {
    method: 'PATCH',
    path: '/staff/:id',
    access: 'staff.manage',
    summary: 'Set a role or withdrawal limit, or disable or enable',
    params: byId,
    body: staffChange,
    output: staffMember,
  },
  withdrawInvitation: {
    method: 'POST',
    path: '/staff/:id/withdraw',
    access: 'staff.manage',
    summary: 'Remove someone who was invited and has never signed in',
    params: byId,
    body: nothing,
    output: nothing,
  },
  signOutEverywhere: {
    method: 'POST',
    path: '/staff/:id/sign-out',
    access: 'staff.manage',
    summary: "End all of a staff member's sign-ins, as for a lost phone",
    params: byId,
    body: nothing,
    output: staffMember,
  },
} as const satisfies RouteTable;
