import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Text } from '../../components/Text/Text';
import { UserText } from '../../components/UserText/UserText';
import type { WidgetEntry, WidgetHeader } from '../../domain/widgets/widgetSnapshot';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { useFormatters } from '../../i18n';
import { ThemeProvider, useStyles, useTheme } from '../../theme';
import { HeaderRow, PlantImages, SummaryRow } from './WidgetParts';
import { createStyles, MAX_WIDGET_FONT_SCALE } from './WidgetPreview.styles';

/** Draws the layouts of ios/TendrilWidgets from one entry of the snapshot. */
export function WidgetPreview({ header, entry }: { header: WidgetHeader; entry: WidgetEntry }) {
  const styles = useStyles(createStyles);
  const { direction } = useTheme();
  const { formatNumber } = useFormatters();
  const isNarrow = useIsNarrowWindow();
  const { summary, plants, tasks } = entry;
  const firstPlants = plants.slice(0, 1);
  return (
    <View style={styles.wallpaper}>
      {header.contextType && (
        <ThemeProvider appearance="dark" direction={direction}>
          <WidgetFrame size="liveActivity" entry={entry}>
            <HeaderRow header={header} />
            <SummaryRow summary={summary} />
          </WidgetFrame>
        </ThemeProvider>
      )}
      <WidgetFrame size="small" entry={entry} style={styles.small}>
        <HeaderRow header={header} />
        <View style={styles.smallContent}>
          <View style={summary.message === null ? styles.total : styles.fill}>
            {summary.message === null && (
              <Text variant="title" numberOfLines={1} maxFontSizeMultiplier={1}>
                {formatNumber(summary.totalCount)}
              </Text>
            )}
            <Text variant="caption" color="textMuted" maxFontSizeMultiplier={1}>
              {summary.message ?? summary.totalLabel}
            </Text>
          </View>
          <PlantImages plants={firstPlants} size={summary.message === null ? 84 : 56} />
        </View>
      </WidgetFrame>
      <WidgetFrame size="medium" entry={entry} style={styles.medium}>
        <View style={styles.plants}>
          <PlantImages plants={firstPlants} size={isNarrow ? 48 : 92} />
        </View>
        <View style={styles.mediumContent}>
          <HeaderRow header={header} />
          <SummaryRow summary={summary} />
        </View>
      </WidgetFrame>
      <WidgetFrame size="large" entry={entry}>
        <HeaderRow header={header} />
        <View style={styles.plants}>
          <PlantImages plants={plants} size={isNarrow ? 64 : 80} />
        </View>
        <SummaryRow summary={summary} />
        {tasks.map(({ title, url }) => (
          <View key={url} style={styles.row}>
            <View style={styles.taskCircle} />
            <UserText
              variant="bodySmall"
              maxFontSizeMultiplier={MAX_WIDGET_FONT_SCALE}
              numberOfLines={1}
              style={styles.fill}
            >
              {title}
            </UserText>
          </View>
        ))}
      </WidgetFrame>
    </View>
  );
}

interface WidgetFrameProps {
  size: 'small' | 'medium' | 'large' | 'liveActivity';
  entry: WidgetEntry;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A widget's background. Screen readers announce it as one image, with its total count. */
function WidgetFrame({ size, entry: { summary }, style, children }: WidgetFrameProps) {
  const { t } = useTranslation('widgets');
  const styles = useStyles(createStyles);
  const description = summary.message ?? `${summary.totalCount} ${summary.totalLabel}`;
  return (
    <View
      accessible
      role="img"
      aria-label={`${t(`sizes.${size}`)}: ${description}`}
      style={[styles.widget, style]}
    >
      {children}
    </View>
  );
}
