import type { Capture } from '../../domain/capture/types';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectContexts } from '../../redux/selectors/contexts';
import { CONTEXT_ICONS } from '../ContextSheet/contextIcons';
import { DueDateTag } from '../DueDateTag/DueDateTag';
import { Tag } from '../Tag/Tag';
import { UrgencyTag } from '../UrgencyTag/UrgencyTag';
import { WrapRow } from '../WrapRow/WrapRow';
import { styles } from './InboxItemSummary.styles';
import { LinkTag } from './LinkTag';

const MAX_LINK_COUNT = 3;

/** The recognised parts of a capture. Its `#goal` is shown as the proposed goal instead. */
export function CaptureTags({ capture }: { capture: Capture }) {
  const { dueAt, urgency, contextIds, links } = capture;
  const contexts = useAppSelector(selectContexts).filter(({ id }) => contextIds.includes(id));
  if (!dueAt && !urgency && contexts.length === 0 && links.length === 0) {
    return null;
  }
  return (
    <WrapRow style={styles.tags}>
      {dueAt && <DueDateTag date={dueAt} tone="tint" />}
      {urgency && <UrgencyTag urgency={urgency} isAlwaysVisible />}
      {contexts.map(({ id, name, type }) => (
        <Tag key={id} icon={CONTEXT_ICONS[type]} label={name} />
      ))}
      {links.slice(0, MAX_LINK_COUNT).map((url) => (
        <LinkTag key={url} url={url} />
      ))}
    </WrapRow>
  );
}
