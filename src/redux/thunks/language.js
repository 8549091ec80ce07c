import {
  selectHasRecoveryNotice,
  selectLocalizer,
  selectSettings,
} from '../selectors/session';
import {settingsChanged} from '../slices/settingsSlice';
import {persistLedger} from './storage';

/**
 * Restarts the app when the layout direction differs from the language's.
 * Resolves to whether it requested a restart.
 *
 * Android can lose the direction preference in the restart, so the attempt is
 * saved first, and there is no second attempt for the same direction.
 */
export const applyLayoutDirection =
  ({returnsToSettings}) =>
  async (dispatch, getState, {layoutDirection, restartApp}) => {
    // The next launch would not repeat the notice. Its dismissal calls this again.
    if (selectHasRecoveryNotice(getState())) {
      return false;
    }
    const {direction} = selectLocalizer(getState());
    const {directionRestart} = selectSettings(getState());
    const storeAttempt = attempt =>
      dispatch(settingsChanged({directionRestart: attempt}));

    layoutDirection.setDirectionForNextLaunch(direction);
    if (direction === layoutDirection.getDirection()) {
      storeAttempt(null);
      return false;
    }
    if (directionRestart?.direction === direction) {
      storeAttempt({direction, returnsToSettings: false});
      return false;
    }
    storeAttempt({direction, returnsToSettings});
    if (!(await dispatch(persistLedger()))) {
      // A restart would lose the changes that are not saved.
      storeAttempt(null);
      return false;
    }
    restartApp();
    return true;
  };

export const changeLanguage = language => dispatch => {
  // The user's own request allows a new attempt.
  dispatch(settingsChanged({language, directionRestart: null}));
  return dispatch(applyLayoutDirection({returnsToSettings: true}));
};
