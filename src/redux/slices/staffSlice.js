import {createSlice} from '@reduxjs/toolkit';
import {staffDeleted} from './ledgerActions';
import {upsertRecord} from './recordSlices';

export const staffSlice = createSlice({
  name: 'staff',
  initialState: [],
  reducers: {
    staffSaved: (staff, {payload}) => upsertRecord(staff, payload),
  },
  extraReducers: builder =>
    builder.addCase(staffDeleted, (staff, {payload: staffId}) =>
      staff.filter(member => member.id !== staffId),
    ),
});

export const {staffSaved} = staffSlice.actions;
