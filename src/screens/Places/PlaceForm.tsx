import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../components/Button/Button';
import { TextField } from '../../components/TextField/TextField';
import { UserText } from '../../components/UserText/UserText';
import { isBlank } from '../../domain/capture/textRanges';
import { cleanContextName } from '../../domain/contexts/contextForm';
import type { PlaceFields } from '../../domain/contexts/placeFields';
import { TEXT_LIMITS } from '../../domain/limits';
import { countCodePoints } from '../../domain/text/countCodePoints';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { useRequest } from '../../hooks/useRequest';
import { SPACING, useStyles } from '../../theme';
import { createStyles } from './Places.styles';
import { RadiusSlider } from './RadiusSlider';

interface PlaceFormProps {
  fields: PlaceFields;
  onChange: (changes: Partial<PlaceFields>) => void;
  onRadiusCommit: (radiusM: number) => void;
  onSubmit: (fields: PlaceFields) => Promise<void>;
}

export function PlaceForm({ fields, onChange, onRadiusCommit, onSubmit }: PlaceFormProps) {
  const { t } = useTranslation(['places', 'common']);
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const isNarrow = useIsNarrowWindow();
  const { runRequest } = useRequest();
  const [isLabelMissing, setIsLabelMissing] = useState(false);
  const label = cleanContextName(fields.label);
  const paddingBottom = isKeyboardVisible ? SPACING.md : Math.max(insets.bottom, SPACING.md);

  function submitForm() {
    setIsLabelMissing(isBlank(label));
    if (!isBlank(label)) {
      void runRequest(() => onSubmit({ ...fields, label }));
    }
  }

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      style={styles.form}
      contentContainerStyle={[styles.formContent, { paddingBottom }]}
    >
      <UserText
        variant="caption"
        color="textMuted"
        numberOfLines={2}
        align="center"
        style={styles.address}
      >
        {fields.address || t('droppedPin')}
      </UserText>
      <TextField
        label={t('form.label')}
        isLabelHidden
        placeholder={t(isNarrow ? 'form.label' : 'form.labelExample')}
        icon="map-pin"
        value={fields.label}
        limit={TEXT_LIMITS.placeLabel}
        error={isLabelMissing ? t('form.labelRequired') : null}
        returnKeyType="done"
        onChangeText={(text) => {
          setIsLabelMissing(false);
          onChange({ label: text });
        }}
      />
      <RadiusSlider
        radiusM={fields.radiusM}
        onChange={(radiusM) => onChange({ radiusM })}
        onCommit={onRadiusCommit}
      />
      <Button
        label={t('common:actions.save')}
        isDisabled={countCodePoints(fields.label) > TEXT_LIMITS.placeLabel}
        onPress={submitForm}
      />
    </ScrollView>
  );
}
