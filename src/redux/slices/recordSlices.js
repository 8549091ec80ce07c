// The four collections of a person's records. Each has the actions
// `recordsSaved({records, previousRecords})` and `recordsRemoved(records)`.
import {createSlice, original} from '@reduxjs/toolkit';
import {insertRecords, removeRecords} from '@domain/partitions';
import {staffDeleted} from './ledgerActions';

export function upsertRecord(draftList, record) {
  const index = draftList.findIndex(({id}) => id === record.id);
  draftList[index === -1 ? draftList.length : index] = record;
}

function createListSlice(name, reducers) {
  return createSlice({
    name,
    initialState: [],
    reducers: {
      recordsSaved: (list, {payload}) =>
        payload.records.forEach(record => upsertRecord(list, record)),
      recordsRemoved: (list, {payload: records}) =>
        original(list).filter(({id}) => !records.some(item => item.id === id)),
      ...reducers,
    },
    extraReducers: builder =>
      builder.addCase(staffDeleted, (list, {payload: staffId}) =>
        original(list).filter(record => record.staffId !== staffId),
      ),
  });
}

function createPartitionedSlice(name) {
  return createSlice({
    name,
    initialState: {},
    reducers: {
      recordsSaved: (collection, {payload: {records, previousRecords = []}}) =>
        insertRecords(
          removeRecords(original(collection), previousRecords),
          records,
        ),
      recordsRemoved: (collection, {payload: records}) =>
        removeRecords(original(collection), records),
    },
    extraReducers: builder =>
      builder.addCase(staffDeleted, (collection, {payload: staffId}) => {
        delete collection[staffId];
      }),
  });
}

export const recordSlices = {
  deadlines: createListSlice('deadlines', {
    notificationIdsChanged(deadlines, {payload: idsByDeadlineId}) {
      original(deadlines).forEach(({id, scheduledNotificationIds}, index) => {
        const ids = idsByDeadlineId[id] ?? [];
        if (ids.join() !== scheduledNotificationIds.join()) {
          deadlines[index].scheduledNotificationIds = ids;
        }
      });
    },
  }),
  leaveEntries: createListSlice('leaveEntries'),
  workEntries: createPartitionedSlice('workEntries'),
  evaluationNotes: createPartitionedSlice('evaluationNotes'),
};

export const {notificationIdsChanged} = recordSlices.deadlines.actions;
