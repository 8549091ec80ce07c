import {selectIsAllowed} from '../selectors/staff';

/**
 * Wraps `thunk` so that it runs only when `action` is allowed for `staffId`.
 * Otherwise the result is `{deniedAction}`.
 */
export function requireAccess(action, staffId, thunk) {
  return (dispatch, getState) =>
    selectIsAllowed(getState(), action, staffId)
      ? dispatch(thunk)
      : {deniedAction: action};
}
