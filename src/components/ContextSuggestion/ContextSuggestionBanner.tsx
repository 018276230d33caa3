import { useIsFocused } from '@react-navigation/native';
import { getDismissalEnd } from '../../domain/contexts/suggestContexts';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useCurrentTimestamp } from '../../hooks/useCurrentTimestamp';
import { bannerDismissalEnds } from '../../redux/localValues/contexts';
import { currentContextId } from '../../redux/localValues/currentContext';
import { selectContextTaskCounts } from '../../redux/selectors/contexts';
import { PermissionBanner } from '../Permission/PermissionBanner';
import { styles } from './ContextSuggestion.styles';
import { SuggestionCard } from './SuggestionCard';
import { useContextSuggestions } from './useContextSuggestions';

/** A dismissed permission banner never returns to Next. The Contexts screen still shows it. */
const NEVER = Number.MAX_SAFE_INTEGER;

/** Offers the context that fits now or, failing that, a permission that suggestions lack. */
export function ContextSuggestionBanner({ onApply }: { onApply: (contextId: string) => void }) {
  const dispatch = useAppDispatch();
  const timestamp = useCurrentTimestamp(useIsFocused());
  const { suggestions, missingPermissions } = useContextSuggestions(timestamp);
  const appliedContextId = useAppSelector(currentContextId.selectValue);
  const dismissalEnds = useAppSelector(bannerDismissalEnds.selectEntries);

  const isOffered = (key: string) =>
    key !== appliedContextId && (dismissalEnds[key] ?? 0) <= timestamp;
  const dismissBanner = (key: string, endTimestamp: number) =>
    void dispatch(bannerDismissalEnds.getEntry(key).saveValue(endTimestamp));

  const offers = suggestions.filter(({ context }) => isOffered(context.id));
  // Without an offer, a change to a task neither recounts nor renders.
  const taskCounts = useAppSelector((state) =>
    offers.length > 0 ? selectContextTaskCounts(state) : null,
  );
  const suggestion = offers.find(({ context }) => taskCounts?.has(context.id)) ?? offers[0];
  if (suggestion) {
    const { id } = suggestion.context;
    return (
      <SuggestionCard
        suggestion={suggestion}
        taskCount={taskCounts?.get(id) ?? 0}
        onApply={() => onApply(id)}
        onDismiss={() => dismissBanner(id, getDismissalEnd(suggestion, Date.now()))}
      />
    );
  }

  const permission = missingPermissions.find(isOffered);
  return permission ? (
    <PermissionBanner
      key={permission}
      name={permission}
      onDismiss={() => dismissBanner(permission, NEVER)}
      style={styles.banner}
    />
  ) : null;
}
