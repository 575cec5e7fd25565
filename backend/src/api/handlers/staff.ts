import type { staffRoutes } from '@delivery-ops/domain';
import {
  changeStaffMember,
  inviteStaffMember,
  signOutEverywhere,
} from '../../services/staff/actions';
import { withdrawInvitation } from '../../services/staff/invitations';
import { listStaff, readStaffMember } from '../../services/staff/queries';
import type { HandlersOf } from './types';

export const staffHandlers: HandlersOf<typeof staffRoutes> = {
  listStaff: (context, { query }) => listStaff(context, query),
  getStaffMember: ({ database }, { params }) => readStaffMember(database.db, params.id),
  inviteStaffMember: (context, { actor, body }) => inviteStaffMember(context, actor, body),
  changeStaffMember: (context, { actor, params, body }) =>
    changeStaffMember(context, actor, params.id, body),
  withdrawInvitation: (context, { actor, params }) => withdrawInvitation(context, actor, params.id),
  signOutEverywhere: (context, { actor, params }) => signOutEverywhere(context, actor, params.id),
};
