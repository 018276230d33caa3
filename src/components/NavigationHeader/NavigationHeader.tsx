import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../IconButton/IconButton';
import { UserText } from '../UserText/UserText';
import { styles } from './NavigationHeader.styles';

export interface NavigationHeaderProps {
  title?: string;
  /** Shows a back button. */
  onBack?: () => void;
  /** Shows a close button, for a modal screen. */
  onClose?: () => void;
  /** Buttons at the end. */
  actions?: ReactNode;
}

/** The header of a pushed or modal screen. It includes the screen gutter. */
export function NavigationHeader({ title, onBack, onClose, actions }: NavigationHeaderProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      <View style={styles.side}>
        {onBack && <IconButton icon="chevron-left" label={t('actions.back')} onPress={onBack} />}
        {onClose && <IconButton icon="x" label={t('actions.close')} onPress={onClose} />}
      </View>
      {title !== undefined && (
        <UserText
          role="heading"
          variant="subtitle"
          align="center"
          numberOfLines={2}
          maxFontSizeMultiplier={1.4}
          style={styles.title}
        >
          {title}
        </UserText>
      )}
      <View style={[styles.side, styles.actions]}>{actions}</View>
    </View>
  );
}
