import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Button } from '../../components/Button/Button';
import type { IconName } from '../../components/Icon/Icon';
import { IconButton } from '../../components/IconButton/IconButton';
import { SnoozeSheet } from '../../components/SnoozeSheet/SnoozeSheet';
import type { InboxItem } from '../../domain/records';
import type { Decision } from '../../redux/mutations/clarifications';
import { useStyles } from '../../theme';
import { createStyles } from './ClarifyScreen.styles';

/** The window width, divided by the font scale, below which the labels need the icons' space. */
const MIN_WIDTH_FOR_ICONS = 375;
/** Below this, Delete and Later are icons, because their labels would break inside a word. */
const MIN_WIDTH_FOR_LABELS = 300;

interface ClarifyFooterProps {
  item: InboxItem;
  onDecide: (decision: Decision) => void;
  onSkip: (() => void) | undefined;
}

/** The outcomes that need no goal or task: Delete, Later and Done already. */
export function ClarifyFooter({ item, onDecide, onSkip }: ClarifyFooterProps) {
  const { t } = useTranslation('inbox');
  const styles = useStyles(createStyles);
  const { width, fontScale } = useWindowDimensions();
  const [isSnoozeOpen, setIsSnoozeOpen] = useState(false);
  const scaledWidth = width / fontScale;

  function renderCompactButton(icon: IconName, label: string, onPress: () => void) {
    return scaledWidth < MIN_WIDTH_FOR_LABELS ? (
      <IconButton size="large" variant="secondary" icon={icon} label={label} onPress={onPress} />
    ) : (
      renderButton(icon, label, onPress)
    );
  }

  function renderButton(icon: IconName, label: string, onPress: () => void) {
    return (
      <Button
        size="medium"
        variant="secondary"
        icon={scaledWidth < MIN_WIDTH_FOR_ICONS ? undefined : icon}
        label={label}
        onPress={onPress}
        style={styles.footerButton}
      />
    );
  }

  return (
    <View style={styles.footer}>
      {renderCompactButton('trash-2', t('actions.delete'), () => onDecide({ outcome: 'deleted' }))}
      {renderCompactButton('clock', t('actions.later'), () => setIsSnoozeOpen(true))}
      {renderButton('check', t('clarify.doneAlready'), () =>
        onDecide({ outcome: 'completed', goalId: null }),
      )}
      <SnoozeSheet
        isOpen={isSnoozeOpen}
        onClose={() => setIsSnoozeOpen(false)}
        items={[item]}
        onSelect={(_itemIds, snoozedUntil) => onDecide({ outcome: 'snoozed', snoozedUntil })}
        onSkip={onSkip}
      />
    </View>
  );
}
