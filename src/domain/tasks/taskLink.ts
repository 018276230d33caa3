/** Returns the deep link to a task's conversation, scrolled to `commentId` if it is given. */
export function buildTaskUrl(taskId: string, commentId?: string | null): string {
  return `tendril://tasks/${taskId}${commentId ? `?commentId=${commentId}` : ''}`;
}
