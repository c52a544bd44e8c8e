import { createAction } from '@reduxjs/toolkit';

/** Dispatched once, after the stored state is restored. The background fetch does not dispatch it. */
export const appStarted = createAction('app/started');
