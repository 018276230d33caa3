import { useAppSelector } from '../../hooks/useAppStore';
import { selectHasPulled } from '../../redux/selectors/sync';
import { EmptyState, type EmptyStateProps } from '../EmptyState/EmptyState';
import { NotLoadedState } from './NotLoadedState';

/** An `EmptyState` that does not call a list empty before the first pull has been stored. */
export function SyncedEmptyState(props: EmptyStateProps) {
  return useAppSelector(selectHasPulled) ? (
    <EmptyState {...props} />
  ) : (
    <NotLoadedState action={props.action} style={props.style} />
  );
}
