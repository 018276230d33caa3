import { View } from 'react-native';
import { CONTEXT_ICONS } from '../../components/ContextSheet/contextIcons';
import { Icon } from '../../components/Icon/Icon';
import { Plant, type PlantStage } from '../../components/Plant/Plant';
import { Text } from '../../components/Text/Text';
import { URGENCY_TONES } from '../../components/UrgencyTag/urgencyTones';
import { UserText } from '../../components/UserText/UserText';
import type { WidgetHeader, WidgetPlant, WidgetSummary } from '../../domain/widgets/widgetSnapshot';
import { useFormatters } from '../../i18n';
import { TONES, useStyles, useTheme } from '../../theme';
import { createStyles, MAX_WIDGET_FONT_SCALE } from './WidgetPreview.styles';

export function HeaderRow({ header: { title, contextType } }: { header: WidgetHeader }) {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.row}>
      <Icon name={contextType ? CONTEXT_ICONS[contextType] : 'leaf'} size={14} color="primary" />
      <UserText
        variant="label"
        color="primary"
        maxFontSizeMultiplier={MAX_WIDGET_FONT_SCALE}
        numberOfLines={1}
        style={styles.fill}
      >
        {title}
      </UserText>
      <Icon name="circle-plus" color="primary" />
    </View>
  );
}

export function PlantImages({ plants, size }: { plants: WidgetPlant[]; size: number }) {
  return plants.map(({ species, stage, isWilted }, index) => (
    <Plant
      key={index}
      species={species}
      stage={stage as PlantStage}
      isWilted={isWilted}
      size={size}
    />
  ));
}

export function SummaryRow({ summary }: { summary: WidgetSummary }) {
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  const { formatNumber } = useFormatters();
  if (summary.message !== null) {
    return (
      <Text variant="bodySmall" color="textMuted" maxFontSizeMultiplier={MAX_WIDGET_FONT_SCALE}>
        {summary.message}
      </Text>
    );
  }
  return (
    <View style={styles.tiles}>
      {summary.urgencyCounts.map(({ urgency, count, label }) => {
        const { background, foreground } = TONES[URGENCY_TONES[urgency]];
        const textProps = {
          color: foreground,
          align: 'center',
          numberOfLines: 1,
          adjustsFontSizeToFit: true,
          maxFontSizeMultiplier: MAX_WIDGET_FONT_SCALE,
        } as const;
        return (
          <View key={urgency} style={[styles.tile, { backgroundColor: colors[background] }]}>
            <Text variant="section" {...textProps}>
              {formatNumber(count)}
            </Text>
            <Text variant="micro" {...textProps}>
              {label}
            </Text>
          </View>
        );
      })}
    </View>
  );
}
