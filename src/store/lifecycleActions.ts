import { createAction } from '@reduxjs/toolkit';

/** Dispatched once per launch, after the persisted slices are rehydrated. */
export const appStarted = createAction('app/started');

/** Dispatched on each return to the foreground, but not at launch. */
export const appForegrounded = createAction('app/foregrounded');
