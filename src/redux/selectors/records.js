import {createSelector} from '@reduxjs/toolkit';
import {countLedgerRecords} from '@domain/ledger';
import {listRecords} from '@domain/partitions';
import {selectStaffId} from './staff';

export const selectLedger = state => state.ledger;

/** Latest first. */
export const selectEvaluationNotes = createSelector(
  [(state, staffId) => state.ledger.evaluationNotes[staffId]],
  partitionsByYear => listRecords(partitionsByYear).reverse(),
);

export const selectStaffRecordCounts = createSelector(
  [selectLedger, selectStaffId],
  (ledger, staffId) => countLedgerRecords(ledger, [staffId]),
);
