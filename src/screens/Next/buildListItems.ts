import type { NextList, NextSection } from '../../domain/next/buildNextList';
import type { AttentionItem } from '../../domain/next/findAttentionItems';

const COLLAPSED_ATTENTION_COUNT = 3;

export type ListItem = { key: string } & (
  | { type: 'lead' | 'task' }
  | { type: 'header'; name: NextSection['name'] | 'attention' }
  | { type: 'attention'; attention: AttentionItem }
  | { type: 'attentionToggle'; hiddenCount: number }
  | { type: 'empty' }
);

/** Flattens Next into the rows of one virtualised list. A task's `key` is its id. */
export function buildListItems(
  { leadTaskId, sections, tasks }: NextList,
  attentionItems: readonly AttentionItem[],
  isAttentionExpanded: boolean,
): ListItem[] {
  const items: ListItem[] = leadTaskId === null ? [] : [{ type: 'lead', key: leadTaskId }];

  if (attentionItems.length > 0) {
    const isCollapsible = attentionItems.length > COLLAPSED_ATTENTION_COUNT + 1;
    const shownItems =
      isCollapsible && !isAttentionExpanded
        ? attentionItems.slice(0, COLLAPSED_ATTENTION_COUNT)
        : attentionItems;
    items.push({ type: 'header', key: 'attention', name: 'attention' });
    for (const attention of shownItems) {
      items.push({ type: 'attention', key: `${attention.kind}/${attention.id}`, attention });
    }
    if (isCollapsible) {
      const hiddenCount = attentionItems.length - shownItems.length;
      items.push({ type: 'attentionToggle', key: 'attentionToggle', hiddenCount });
    }
  }

  for (const { name, taskIds } of sections) {
    items.push({ type: 'header', key: name, name });
    for (const taskId of taskIds) {
      items.push({ type: 'task', key: taskId });
    }
  }
  if (tasks.length === 0) {
    items.push({ type: 'empty', key: 'empty' });
  }
  return items;
}
