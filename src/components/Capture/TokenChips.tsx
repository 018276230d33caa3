import { useTranslation } from 'react-i18next';
// Unlike React Native's, this ScrollView scrolls inside a sheet on Android.
import { ScrollView } from 'react-native-gesture-handler';
import { getLinkHost } from '../../domain/capture/findLinks';
import type { CaptureToken } from '../../domain/capture/types';
import { isUrgency } from '../../domain/capture/urgencyWords';
import { useAppSelector } from '../../hooks/useAppStore';
import { useOpenLink } from '../../hooks/useOpenLink';
import { useFormatters } from '../../i18n';
import { selectContexts } from '../../redux/selectors/contexts';
import { selectActiveGoals } from '../../redux/selectors/goals';
import { useStyles } from '../../theme';
import { Chip } from '../Chip/Chip';
import { WrapRow } from '../WrapRow/WrapRow';
import { createStyles } from './Capture.styles';
import { getTokenIcon } from './getTokenIcon';
import { getTokenTone } from './getTokenTone';
import { useAnnouncement } from './useAnnouncement';
import type { CaptureEditor } from './useCaptureEditor';

/** The recognised parts of the draft. A cross makes a part plain text; a link opens on tap. */
export function TokenChips({ editor }: { editor: CaptureEditor }) {
  const { t } = useTranslation(['capture', 'common']);
  const styles = useStyles(createStyles);
  const openLink = useOpenLink();
  const { formatDate, formatList } = useFormatters();
  const goals = useAppSelector(selectActiveGoals);
  const contexts = useAppSelector(selectContexts);

  function getLabel({ kind, value }: CaptureToken): string {
    switch (kind) {
      case 'date':
        return formatDate(value);
      case 'goal':
        return goals.find(({ id }) => id === value)?.title ?? '';
      case 'context':
        return contexts.find(({ id }) => id === value)?.name ?? '';
      case 'urgency':
        return isUrgency(value) ? t(`common:urgency.${value}`) : '';
      case 'link':
        return getLinkHost(value);
    }
  }

  useAnnouncement(
    t('recognized', { parts: formatList(editor.tokens.map(getLabel)) }),
    editor.isVisible,
  );

  return (
    <ScrollView nestedScrollEnabled keyboardShouldPersistTaps="always" style={styles.chipScroll}>
      <WrapRow gap={8} style={styles.chips}>
        {editor.tokens.map((token) => (
          <Chip
            key={token.start}
            icon={getTokenIcon(token, contexts)}
            tone={getTokenTone(token)}
            label={getLabel(token)}
            onPress={token.kind === 'link' ? () => openLink(token.value) : undefined}
            onDismiss={() => editor.dismissToken(token)}
          />
        ))}
      </WrapRow>
    </ScrollView>
  );
}
