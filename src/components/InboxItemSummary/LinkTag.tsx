import { getLinkHost } from '../../domain/capture/findLinks';
import { useOpenLink } from '../../hooks/useOpenLink';
import { Tag } from '../Tag/Tag';
import { Touchable } from '../Touchable/Touchable';
import { styles } from './InboxItemSummary.styles';

/** Extends the tag to a 44 pt target. */
const HIT_SLOP = 11;

export function LinkTag({ url }: { url: string }) {
  const openLink = useOpenLink();
  return (
    <Touchable role="link" hitSlop={HIT_SLOP} onPress={() => openLink(url)} style={styles.link}>
      <Tag icon="link" label={getLinkHost(url)} />
    </Touchable>
  );
}
