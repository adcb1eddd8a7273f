import axios from 'axios';
import {useState, useSyncExternalStore} from 'react';
import {useAdapters} from '~context/AdaptersContext';
import {useNow, useSession} from '~context/SessionContext';
import {useToast} from '~context/ToastContext';
import {ROLE_LABELS} from '~domain/labels';
import {formatCount} from '~domain/text';
import {formatInstant} from '~domain/time';
import {LOGINS, PASSWORD, TIME_ZONE} from '../logins';

const DELAYS_MS = [0, 1000, 5000, 20_000];

const useStore = store => useSyncExternalStore(store.subscribe, store.getState);

/** A collapsed strip below the app that switches login and controls the dev server and the fakes. */
const DevToolbar = () => {
  const {calendar, network} = useAdapters();
  const {startSession, endSession, queryClient} = useSession();
  const showToast = useToast();
  const {isPermitted, events} = useStore(calendar.store);
  const {isOffline} = useStore(network.store);
  const [invitationCode, setInvitationCode] = useState(null);
  const [delayMs, setDelayMs] = useState(0);
  const serverTime = formatInstant(useNow(), TIME_ZONE).slice(0, 16);

  const callServer = (method, url, data, onSuccess) =>
    axios({method, url, data}).then(
      response => onSuccess(response.data),
      error =>
        showToast({
          tone: 'danger',
          message: error.response?.data.message ?? error.message,
        }),
    );
  const switchLogin = email =>
    callServer(
      'POST',
      '/auth/login',
      {email, password: PASSWORD},
      startSession,
    );
  const setClock = now =>
    callServer('PUT', '/dev/clock', {now}, () =>
      queryClient.invalidateQueries(),
    );
  const resetServer = seed =>
    callServer('POST', '/dev/reset', {seed}, response => {
      setInvitationCode(response.invitationCode);
      setDelayMs(0);
      endSession();
    });

  return (
    <details className="dev-toolbar">
      <summary>Dev tools</summary>
      <fieldset>
        <legend>Sign in as</legend>
        {Object.values(LOGINS).map(({role, email}) => (
          <button key={role} onClick={() => switchLogin(email)}>
            {ROLE_LABELS[role]}
          </button>
        ))}
      </fieldset>
      <form action={values => setClock(values.get('now'))}>
        <fieldset>
          <legend>Server clock</legend>
          <input
            key={serverTime}
            type="datetime-local"
            name="now"
            aria-label="Server time"
            defaultValue={serverTime}
            required
          />
          <button>Freeze</button>
          <button type="button" onClick={() => setClock(null)}>
            Real time
          </button>
          <button
            type="button"
            onClick={() =>
              callServer('POST', '/dev/jobs', {}, () =>
                showToast({message: 'Due jobs have run.'}),
              )
            }>
            Run due jobs
          </button>
        </fieldset>
      </form>
      <fieldset>
        <legend>Device and network</legend>
        <label>
          Delay{' '}
          <select
            value={delayMs}
            onChange={({target}) =>
              callServer(
                'PUT',
                '/dev/delay',
                {delayMs: Number(target.value)},
                response => setDelayMs(response.delayMs),
              )
            }>
            {DELAYS_MS.map(option => (
              <option key={option} value={option}>
                {option / 1000} s
              </option>
            ))}
          </select>
        </label>
        <label>
          <input
            type="checkbox"
            checked={isOffline}
            onChange={() => network.store.updateState({isOffline: !isOffline})}
          />
          Offline
        </label>
        <label>
          <input
            type="checkbox"
            checked={isPermitted}
            onChange={() =>
              calendar.store.updateState({isPermitted: !isPermitted})
            }
          />
          Calendar permission
        </label>
        <span>{formatCount(events.length, 'calendar event')}</span>
      </fieldset>
      <fieldset>
        <legend>Data</legend>
        <button onClick={() => resetServer(true)}>Reset to sample data</button>
        <button onClick={() => resetServer(false)}>Reset to empty</button>
        <a href="/dev/mail" target="_blank">
          Sent mail
        </a>
        {invitationCode && (
          <span>
            First coordinator’s code: <code>{invitationCode}</code>
          </span>
        )}
      </fieldset>
    </details>
  );
};

export default DevToolbar;
