import {saveProfile} from './profiles.js';
import {findUser} from './users.js';

export function readOwnAccount(context) {
  return findUser(context, context.actor.id);
}

export function updateOwnAccount(context, changes) {
  return saveProfile(context, readOwnAccount(context), changes);
}
