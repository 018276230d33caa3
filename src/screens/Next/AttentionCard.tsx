import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Button } from '../../components/Button/Button';
import { Card } from '../../components/Card/Card';
import type { IconName } from '../../components/Icon/Icon';
import { IconTile } from '../../components/IconTile/IconTile';
import { Text } from '../../components/Text/Text';
import { Touchable } from '../../components/Touchable/Touchable';
import { UserText } from '../../components/UserText/UserText';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import type { Tone } from '../../theme';
import { styles } from './NextScreen.styles';

/** In points at font scale 1. Below this body width, the button wraps to its own line. */
const MIN_BODY_WIDTH = 140;

interface AttentionCardProps {
  icon: IconName;
  tone: Tone;
  title: string;
  reason: string;
  onPress: () => void;
  /** The button that handles the item. */
  actionLabel: string;
  onAction: () => void;
}

export function AttentionCard({ icon, tone, title, reason, ...props }: AttentionCardProps) {
  const { t } = useTranslation('next');
  const isNarrow = useIsNarrowWindow();
  const flexBasis = MIN_BODY_WIDTH * useWindowDimensions().fontScale;
  return (
    <Card style={styles.attentionCard}>
      <Touchable
        feedback="dim"
        onPress={props.onPress}
        style={[styles.attentionBody, { flexBasis }]}
      >
        {!isNarrow && <IconTile icon={icon} tone={tone} />}
        <View style={[styles.attentionText, isNarrow && styles.narrowAttentionText]}>
          <UserText variant="row" numberOfLines={2}>
            {title}
          </UserText>
          <Text variant="caption" color="textMuted">
            {reason}
          </Text>
        </View>
      </Touchable>
      <Button
        variant="tint"
        size="small"
        label={props.actionLabel}
        accessibilityLabel={t('filters.applied', { name: props.actionLabel, value: title })}
        onPress={props.onAction}
      />
    </Card>
  );
}
