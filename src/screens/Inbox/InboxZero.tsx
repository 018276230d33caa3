import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Button } from '../../components/Button/Button';
import { Card } from '../../components/Card/Card';
import { CheckboxIndicator } from '../../components/Checkbox/CheckboxIndicator';
import { Plant } from '../../components/Plant/Plant';
import { Text } from '../../components/Text/Text';
import { useAppSelector } from '../../hooks/useAppStore';
import { useToday } from '../../hooks/useToday';
import { useFormatters } from '../../i18n';
import { selectClarifiedCount, selectWeekHistory } from '../../redux/selectors/clarifications';
import { useStyles } from '../../theme';
import { createStyles } from './InboxZero.styles';
import { PetalBurst } from './PetalBurst';

const MIN_REGULAR_WINDOW_HEIGHT = 780;
const PLANT_TO_CIRCLE_RATIO = 0.8;

export function InboxZero({ isCelebrating }: { isCelebrating: boolean }) {
  const { t } = useTranslation('inbox');
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const { formatDateAs, formatLongDate } = useFormatters();
  const { height, fontScale } = useWindowDimensions();
  const circleSize = height / fontScale < MIN_REGULAR_WINDOW_HEIGHT ? 124 : 200;
  const today = useToday();
  const count = useAppSelector((state) => selectClarifiedCount(state, today));
  const days = useAppSelector((state) => selectWeekHistory(state, today));
  return (
    <View style={styles.container}>
      <View style={[styles.circle, { width: circleSize, height: circleSize }]}>
        {isCelebrating && <PetalBurst />}
        <Plant
          species="tulip"
          stage={4}
          size={circleSize * PLANT_TO_CIRCLE_RATIO}
          isAnimated
          style={styles.plant}
        />
      </View>
      <Text role="heading" variant="title" align="center">
        {t('zero.title')}
      </Text>
      <Text color="textMuted" align="center">
        {count > 0 ? t('zero.clarifiedToday', { count }) : t('zero.nothingToday')}
      </Text>
      <Card style={styles.week}>
        {days.map(({ date, hasReachedZero }) => (
          <View
            key={date}
            accessible
            role="img"
            aria-label={t(hasReachedZero ? 'zero.dayReached' : 'zero.dayMissed', {
              date: formatLongDate(date),
            })}
            style={styles.day}
          >
            <CheckboxIndicator isChecked={hasReachedZero} />
            <Text
              variant="caption"
              color={date === today ? 'text' : 'textMuted'}
              weight={date === today ? 'bold' : undefined}
            >
              {formatDateAs(date, 'weekdayNarrow')}
            </Text>
          </View>
        ))}
      </Card>
      <Button
        variant="surface"
        size="medium"
        endIcon="arrow-right"
        label={t('zero.seeNext')}
        onPress={() => navigation.navigate('Tabs', { screen: 'Next' })}
      />
    </View>
  );
}
