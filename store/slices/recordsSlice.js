import { createSlice } from '@reduxjs/toolkit';
import { createEmptyRecords } from '../../domain/recordSchemas';
import { allDataDeleted } from './actions';

/** The stored records. Thunks change them only through `saveRecords`, which writes them first. */
export const recordsSlice = createSlice({
  name: 'records',
  initialState: createEmptyRecords(),
  reducers: {
    // Immer does not descend into a frozen object, which spares a walk over every record.
    recordsLoaded: (_records, { payload }) => Object.freeze(payload.records),
    recordsChanged(records, { payload: changes }) {
      for (const [collectionName, recordsById] of Object.entries(changes)) {
        for (const [id, record] of Object.entries(recordsById)) {
          if (record === null) delete records[collectionName][id];
          else records[collectionName][id] = record;
        }
      }
    },
  },
  extraReducers: (builder) => builder.addCase(allDataDeleted, createEmptyRecords),
});

export const { recordsLoaded, recordsChanged } = recordsSlice.actions;
