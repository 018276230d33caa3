import { hasPermission, type TaskAction } from '../domain/permissions/taskPermissions';
import type { Task } from '../domain/records';
import { useAppSelector } from './useAppStore';
import { selectUserId } from '../redux/selectors/session';

/** Returns a function that tells whether the signed-in user may perform an action on `task`. */
export function useTaskPermissions(task: Task): (action: TaskAction) => boolean {
  const userId = useAppSelector(selectUserId);
  return (action) => hasPermission(task, userId, action);
}
