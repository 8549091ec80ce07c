import {CommonActions} from '@react-navigation/native';
import {ROUTES} from '@navigation/routes';

/** Sets `params` on the staff detail below the open form, if there is one. */
export function setDetailParams(navigation, params) {
  const {name, key} = navigation.getState().routes.at(-2);
  if (name === ROUTES.staffDetail) {
    navigation.dispatch({...CommonActions.setParams(params), source: key});
  }
}
