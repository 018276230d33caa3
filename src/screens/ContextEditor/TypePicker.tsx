import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Card } from '../../components/Card/Card';
import { CONTEXT_ICONS } from '../../components/ContextSheet/contextIcons';
import { IconTile } from '../../components/IconTile/IconTile';
import { SectionHeader } from '../../components/SectionHeader/SectionHeader';
import { Text } from '../../components/Text/Text';
import { CONTEXT_TYPES } from '../../domain/contexts/contextForm';
import type { Context } from '../../domain/records';
import { styles } from './ContextEditor.styles';

/** Beyond this, a word no longer fits in half a row. */
const MAX_TWO_COLUMN_FONT_SCALE = 1.2;

interface TypePickerProps {
  value: Context['type'];
  onChange: (type: Context['type']) => void;
}

export function TypePicker({ value, onChange }: TypePickerProps) {
  const { t } = useTranslation('contexts');
  const isSingleColumn = useWindowDimensions().fontScale > MAX_TWO_COLUMN_FONT_SCALE;
  return (
    <View style={styles.section}>
      <SectionHeader title={t('editor.type')} />
      <View role="radiogroup" aria-label={t('editor.type')} style={styles.types}>
        {CONTEXT_TYPES.map((type) => (
          <Card
            key={type}
            role="radio"
            aria-checked={type === value}
            isSelected={type === value}
            onPress={() => onChange(type)}
            style={[styles.type, isSingleColumn && styles.fullWidthType]}
          >
            <IconTile icon={CONTEXT_ICONS[type]} tone={type === value ? 'tint' : 'neutral'} />
            <Text variant="chip" style={styles.typeLabel}>
              {t(`types.${type}.option`)}
            </Text>
          </Card>
        ))}
      </View>
    </View>
  );
}
