import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SPECIES } from '../../domain/garden/chooseSpecies';
import { useStyles } from '../../theme';
import { Plant, type PlantSpecies } from '../Plant/Plant';
import { Text } from '../Text/Text';
import { Touchable } from '../Touchable/Touchable';
import { createStyles } from './SpeciesPicker.styles';

interface SpeciesPickerProps {
  value: PlantSpecies;
  onChange: (species: PlantSpecies) => void;
}

export function SpeciesPicker({ value, onChange }: SpeciesPickerProps) {
  const { t } = useTranslation('garden');
  const styles = useStyles(createStyles);
  return (
    <View style={styles.picker}>
      <Text variant="label" color="textMuted">
        {t('form.plant')}
      </Text>
      <View role="radiogroup" aria-label={t('form.plant')} style={styles.options}>
        {SPECIES.map((species) => (
          <Touchable
            key={species}
            role="radio"
            aria-label={t(`species.${species}`)}
            aria-checked={species === value}
            onPress={() => onChange(species)}
            style={[styles.option, species === value && styles.selected]}
          >
            <Plant species={species} stage={4} size={64} />
          </Touchable>
        ))}
      </View>
    </View>
  );
}
