import {createReferenceValueSchema, validateFields} from '@domain/schemas';
import {selectToday} from '../selectors/session';
import {referenceValueEdited} from '../slices/referenceValuesSlice';

export const editReferenceValue = (key, values) => (dispatch, getState) => {
  const result = validateFields(createReferenceValueSchema(key), values);
  if (result.fields) {
    const today = selectToday(getState());
    dispatch(referenceValueEdited({key, value: result.fields.value, today}));
  }
  return result;
};
