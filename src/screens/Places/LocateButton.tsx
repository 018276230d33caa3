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
  // A fix can take seconds, during which the user may go on editing or leave the map.
  const onPositionRef = useRef<typeof onPosition>(null);
  useEffect(() => {
    onPositionRef.current = onPosition;
    return () => {
      onPositionRef.current = null;
    };
  });

  async function readPosition() {
    setIsLocating(true);
    try {
      const position = await location.getPosition();
      onPositionRef.current?.(position);
    } catch {
      showToast({ message: t('noPosition') });
    } finally {
      setIsLocating(false);
    }
  }

  return (
    <>
      <View style={styles.locateButton}>
        {isLocating ? (
          <ActivityIndicator aria-label={t('locating')} color={colors.primary} />
        ) : (
          <IconButton
            icon="locate-fixed"
            variant="plain"
            label={t('usePosition')}
            onPress={() => askPermission(() => void readPosition())}
          />
        )}
      </View>
      <PermissionSheet {...sheetProps} />
    </>
  );
}
