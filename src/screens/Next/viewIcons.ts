import type { IconName } from '../../components/Icon/Icon';
import type { NextView } from '../../domain/next/nextFilter';

export const VIEW_ICONS: Record<NextView, IconName> = {
  mine: 'user',
  waiting: 'hourglass',
  shared: 'users',
  done: 'circle-check',
  archived: 'archive',
};
