import Slider from '@react-native-community/slider';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/Card/Card';
import { IconButton } from '../../components/IconButton/IconButton';
import { Text } from '../../components/Text/Text';
import { clampRadius, RADIUS_M } from '../../domain/contexts/placeFields';
import { useFormatDistance } from '../../hooks/useFormatDistance';
import { useStyles, useTheme } from '../../theme';
import { createStyles } from './Places.styles';

interface RadiusSliderProps {
  radiusM: number;
  onChange: (radiusM: number) => void;
  /** Called when a drag ends, and after each step of the buttons. */
  onCommit: (radiusM: number) => void;
}

export function RadiusSlider({ radiusM, onChange, onCommit }: RadiusSliderProps) {
  const { t } = useTranslation('places');
  const styles = useStyles(createStyles);
  const { colors, direction } = useTheme();
  const formatDistance = useFormatDistance();

  function commitRadius(value: number) {
    onChange(clampRadius(value));
    onCommit(clampRadius(value));
  }

  return (
    <Card style={styles.radius}>
      <View style={styles.radiusHeader}>
        <Text variant="label" color="textMuted">
          {t('form.radius')}
        </Text>
        <Text variant="subtitle" color="primary" aria-live="polite">
          {formatDistance(radiusM)}
        </Text>
      </View>
      <View style={styles.radiusControls}>
        <IconButton
          icon="minus"
          variant="plain"
          label={t('form.smaller')}
          isDisabled={radiusM <= RADIUS_M.min}
          onPress={() => commitRadius(radiusM - RADIUS_M.step)}
        />
        <Slider
          accessibilityLabel={t('form.radius')}
          minimumValue={RADIUS_M.min}
          maximumValue={RADIUS_M.max}
          step={RADIUS_M.step}
          value={radiusM}
          inverted={direction === 'rtl'}
          tapToSeek
          minimumTrackTintColor={colors.accent}
          maximumTrackTintColor={colors.border}
          thumbTintColor={colors.primary}
          onValueChange={(value) => onChange(clampRadius(value))}
          onSlidingComplete={commitRadius}
          style={styles.slider}
        />
        <IconButton
          icon="plus"
          variant="plain"
          label={t('form.larger')}
          isDisabled={radiusM >= RADIUS_M.max}
          onPress={() => commitRadius(radiusM + RADIUS_M.step)}
        />
      </View>
    </Card>
  );
}
