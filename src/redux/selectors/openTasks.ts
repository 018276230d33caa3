import { lruMemoize } from '@reduxjs/toolkit';
import type { Task } from '../../domain/records';
import { isTaskOpen } from '../../domain/tasks/taskStatus';
import type { RootState } from '../store';
import { selectRecords } from './records';

const getOpenTasks = lruMemoize((tasks: readonly Task[]) => tasks.filter(isTaskOpen));

/** Spares each list of open work its own pass over the account's done and archived tasks. */
export function selectOpenTasks(state: RootState): readonly Task[] {
  return getOpenTasks(selectRecords(state, 'task'));
}
