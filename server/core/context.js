/**
 * Creates the first argument of every use case.
 *
 * @param dependencies `{database, clock, mailer, config, log, emitter}`.
 * @param actor The signed-in user, or null in jobs and public routes.
 */
export function createContext(dependencies, actor = null) {
  return {
    ...dependencies,
    actor,
    now: dependencies.clock.getTime(),
    signals: [],
  };
}

/**
 * Runs the synchronous `callback` in a BEGIN IMMEDIATE transaction, which takes the
 * write lock before the first read, so two processes cannot both pass a check.
 * Signals queued by `callback` are emitted as one `signals` event after the commit.
 */
export function runTransaction(context, callback) {
  const {database, emitter, signals} = context;
  if (database.inTransaction) {
    return callback();
  }
  try {
    const result = database.transaction(callback).immediate();
    if (signals.length > 0) {
      emitter.emit('signals', [...signals]);
    }
    return result;
  } finally {
    signals.length = 0;
  }
}

/**
 * Tells connected apps, after the commit, which topics to refetch.
 * The audience is the union of the three optional properties.
 *
 * @param signal.topics First elements of the app's query keys: account, agency, organisation, crm, services, timesheets, invoices, notifications.
 * @param signal.userIds These users; null entries are ignored.
 * @param signal.scope Users who have these scope ids in scope (see pickScopeIds).
 * @param signal.qualification Active providers of `scope.agencyId` with this confirmed qualification; they get the topic `openServices`.
 */
export function queueSignal(context, signal) {
  context.signals.push(signal);
}
