import {createAction} from '@reduxjs/toolkit';

/** The payload is the ledger that storage read. It needs no save. */
export const ledgerLoaded = createAction('ledger/loaded');

/** The payload is the ledger that takes the place of the current one. */
export const ledgerReplaced = createAction('ledger/replaced');

/** The payload is a staff id. Every collection drops that person's records. */
export const staffDeleted = createAction('ledger/staffDeleted');
