import {isDeepStrictEqual} from 'node:util';
import {queueSignal} from '../../core/context.js';
import {assertState, requireFound} from '../../core/errors.js';
import {
  buildScopePredicate,
  listCoordinatorIds,
  pickScopeIds,
} from '../../core/scope.js';
import {selectPage} from '../../database/pagination.js';
import {
  executeStatement,
  selectRow,
  selectRows,
  updateRows,
} from '../../database/statements.js';
import {notifyUsers} from '../notifications/notifyUsers.js';
import {replaceScopes, resolveScopes} from '../organisation/plannerScopes.js';
import {resolveTeam} from './resolveTeam.js';

const MEMBER_SELECT =
  'SELECT id, role, name, email, phone, agency_id, institution_id, search_text FROM users';
const MEMBER_CONDITION = `role IN ('agency', 'institution_admin', 'planner')
  AND has_membership AND deleted_at IS NULL`;
const SCOPED_TOPICS = [
  'account',
  'organisation',
  'services',
  'timesheets',
  'invoices',
  'notifications',
];

// What would still give a removed member data of their team, or a way back into it.
const REVOCATION_STATEMENTS = [
  'DELETE FROM planner_scopes WHERE user_id = @id',
  'DELETE FROM notifications WHERE user_id = @id',
  'DELETE FROM idempotency_keys WHERE user_id = @id',
  `DELETE FROM invitations WHERE agency_id = @agencyId
     AND (created_by_id = @id OR (email = @email AND institution_id IS @institutionId))`,
];

function listScopes(context, userId) {
  return selectRows(
    context,
    `SELECT location_id, department_id FROM planner_scopes
     WHERE user_id = @userId ORDER BY location_id, department_id`,
    {userId},
  );
}

function presentMember(context, {id, role, name, email, phone, institutionId}) {
  const scopes = listScopes(context, id);
  return {id, role, name, email, phone, institutionId, scopes};
}

/** Returns the coordinator, admin or planner `id` if the actor may invite, and so manage, such a member. */
function findMember(context, id) {
  return selectRow(
    context,
    `${MEMBER_SELECT} WHERE id = @id AND ${MEMBER_CONDITION}
       AND ${buildScopePredicate(context.actor, 'users')}`,
    {id},
  );
}

function signalAccessChange(context, member) {
  queueSignal(context, {topics: SCOPED_TOPICS, userIds: [member.id]});
  queueSignal(context, {
    topics: ['organisation', 'crm'],
    scope: pickScopeIds(member),
  });
}

/** Lists the admins and planners of an institution, or the agency's coordinators, by name. */
export function listMembers(context, input) {
  const institutionId = resolveTeam(context, input.institutionId);
  return selectPage(
    context,
    {
      select: MEMBER_SELECT,
      conditions: [
        institutionId
          ? 'institution_id = @institutionId'
          : "agency_id = @actorAgencyId AND role = 'agency'",
        MEMBER_CONDITION,
      ],
      orderBy: {searchText: 'search_text', id: 'id'},
      presentRow: presentMember,
    },
    {...input, institutionId},
  );
}

/** Ends a membership. The account and its sessions stay, so the user can enter another invitation code. */
export function removeMember(context, {id}) {
  const member = requireFound(findMember(context, id), 'team member');
  assertState(
    member.role !== 'agency' ||
      listCoordinatorIds(context, member.agencyId).length > 1,
    'An agency needs at least one coordinator. Invite another one first.',
  );
  updateRows(
    context,
    'users',
    {id},
    {hasMembership: false, institutionId: null},
  );
  for (const sql of REVOCATION_STATEMENTS) {
    executeStatement(context, sql, member);
  }
  signalAccessChange(context, member);
}

export function setPlannerScopes(context, {id, ...input}) {
  const planner = findMember(context, id);
  requireFound(planner?.role === 'planner', 'planner');
  const previousScopes = listScopes(context, id);
  const scopes = resolveScopes(context, planner.institutionId, input.scopes);
  replaceScopes(context, id, scopes);
  if (!isDeepStrictEqual(previousScopes, listScopes(context, id))) {
    notifyUsers(context, [id], {
      category: 'accounts',
      title: 'Your locations and departments have changed',
      body:
        scopes.length > 0
          ? 'Requests, Planning and Invoices now show the ones that you plan for.'
          : 'You no longer plan for any location or department.',
      subject: {type: 'profile'},
    });
    signalAccessChange(context, planner);
  }
  return {scopes};
}
