import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { IconButton } from '../../components/IconButton/IconButton';
import { PermissionSheet } from '../../components/Permission/PermissionSheet';
import { usePermissionPrompt } from '../../components/Permission/usePermissionPrompt';
import { showToast } from '../../components/Toast/showToast';
import type { Coordinates } from '../../domain/contexts/deviceData';
import { useServices } from '../../hooks/useServices';
import { useStyles, useTheme } from '../../theme';
import { createStyles } from './Places.styles';

export function LocateButton({ onPosition }: { onPosition: (position: Coordinates) => void }) {
  const { t } = useTranslation('places');
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  const { location } = useServices();
  const { askPermission, sheetProps } = usePermissionPrompt('location');
  const [isLocating, setIsLocating] = useState(false);
  // A fix can take seconds, during which the user may go on editing.
  const onPositionRef = useRef(onPosition);
  useEffect(() => {
    onPositionRef.current = onPosition;
  });

  async function readPosition() {
    setIsLocating(true);
    try {
      const position = await location.getPosition();
      onPositionRef.current(position);
    } catch {
      showToast({ message: t('noPosition') });
    } finally {
      setIsLocating(false);
    }
  }

  return (
    <>
      {isLocating ? (
        <View style={styles.locating}>
          <ActivityIndicator aria-label={t('locating')} color={colors.primary} />
        </View>
      ) : (
        <IconButton
          icon="locate-fixed"
          size="large"
          label={t('usePosition')}
          onPress={() => askPermission(() => void readPosition())}
        />
      )}
      <PermissionSheet {...sheetProps} />
    </>
  );
}
