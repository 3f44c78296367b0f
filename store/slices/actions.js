import { createAction } from '@reduxjs/toolkit';

/** Handled by every slice. */
export const allDataDeleted = createAction('allDataDeleted');
