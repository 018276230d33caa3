import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Button } from '../../components/Button/Button';
import type { IconName } from '../../components/Icon/Icon';
import { SnoozeSheet } from '../../components/SnoozeSheet/SnoozeSheet';
import type { InboxItem } from '../../domain/records';
import type { Decision } from '../../redux/mutations/clarifications';
import { useStyles } from '../../theme';
import { createStyles } from './ClarifyScreen.styles';

/** The window width, divided by the font scale, below which the labels need the icons' space. */
const MIN_WIDTH_FOR_ICONS = 375;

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

  function renderButton(icon: IconName, label: string, onPress: () => void) {
    return (
      <Button
        size="medium"
        variant="secondary"
        icon={width / fontScale < MIN_WIDTH_FOR_ICONS ? undefined : icon}
        label={label}
        onPress={onPress}
        style={styles.footerButton}
      />
    );
  }

  return (
    <View style={styles.footer}>
      {renderButton('trash-2', t('actions.delete'), () => onDecide({ outcome: 'deleted' }))}
      {renderButton('clock', t('actions.later'), () => setIsSnoozeOpen(true))}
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
