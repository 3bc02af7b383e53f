import { createAction } from '@reduxjs/toolkit';

/** Dispatched once, after every feature has started and before the first screen renders. */
export const appStarted = createAction('app/started');

/** Dispatched once `navigationRef` can navigate. */
export const navigationReady = createAction('app/navigationReady');
