import { createAction } from '@reduxjs/toolkit';
import type { ReplicaChange } from '../sync/replica';

/** A change that is already in storage. Several slices each apply their part of it. */
export const replicaChanged = createAction<ReplicaChange>('replica/changed');

/** The user's data was removed from storage. Every slice that holds some resets itself. */
export const userDataRemoved = createAction('replica/userDataRemoved');
