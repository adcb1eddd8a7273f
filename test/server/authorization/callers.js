const ROLES_BY_SUFFIX = {
  provider: 'provider',
  admin: 'institution_admin',
  planner: 'planner',
  client: 'client',
  coordinator: 'agency',
};

// prettier-ignore
const NAMES_BY_STATE = {
  active: [
    'anonymous', 'provider', 'admin', 'planner', 'client', 'coordinator',
    'otherProvider', 'otherAdmin', 'otherPlanner', 'otherClient', 'unverifiedAdmin',
    'foreignProvider', 'foreignAdmin', 'foreignCoordinator',
  ],
  pending: ['pendingProvider', 'pendingClient'],
  blocked: ['blockedProvider', 'blockedAdmin', 'blockedPlanner', 'blockedClient'],
  uninvited: [
    'uninvitedAdmin', 'uninvitedPlanner', 'uninvitedCoordinator',
    'removedAdmin', 'removedPlanner', 'removedCoordinator',
  ],
};

/**
 * Each caller is `{name, role, state, account, snapshot}`. A blocked or removed one is the
 * `account` that owns the work, in the `snapshot` taken after its block or removal.
 */
export const CALLERS = Object.entries(NAMES_BY_STATE).flatMap(
  ([state, names]) =>
    names.map(name => {
      const suffix = name.replace(/^[a-z]+(?=[A-Z])/, '').toLowerCase();
      const snapshot = /^(?:blocked|removed)/.exec(name)?.[0];
      return {
        name,
        role: ROLES_BY_SUFFIX[suffix],
        state,
        account: snapshot ? suffix : name,
        snapshot: snapshot ?? 'initial',
      };
    }),
);
