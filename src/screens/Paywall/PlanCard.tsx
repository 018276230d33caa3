import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/Card/Card';
import { Tag } from '../../components/Tag/Tag';
import { Text } from '../../components/Text/Text';
import { CheckboxIndicator } from '../../components/Checkbox/CheckboxIndicator';
import type { PlanOffer } from '../../domain/subscriptions/plans';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { useFormatters } from '../../i18n/useFormatters';
import { useStyles } from '../../theme';
import { createStyles } from './Paywall.styles';

interface PlanCardProps {
  offer: PlanOffer;
  savingRatio: number | null;
  isSelected: boolean;
  onPress: () => void;
}

export function PlanCard({ offer, savingRatio, isSelected, onPress }: PlanCardProps) {
  const { t } = useTranslation('paywall');
  const { formatPercent } = useFormatters();
  const styles = useStyles(createStyles);
  const isNarrow = useIsNarrowWindow();
  const savingTag = savingRatio !== null && (
    <Tag
      tone="tint"
      label={t('saving', { percent: formatPercent(savingRatio) })}
      style={isNarrow ? styles.stackedSaving : styles.saving}
    />
  );
  return (
    <Card
      role="radio"
      aria-checked={isSelected}
      isSelected={isSelected}
      onPress={onPress}
      style={styles.row}
    >
      <CheckboxIndicator isChecked={isSelected} />
      <View style={styles.fill}>
        <Text variant="row">{t(`plans.${offer.plan}`)}</Text>
        <Text variant="caption" color="textMuted">
          {t(`prices.${offer.plan}`, { price: offer.displayPrice })}
        </Text>
        {isNarrow && savingTag}
      </View>
      {!isNarrow && savingTag}
    </Card>
  );
}
