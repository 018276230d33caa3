import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import { Button } from '../../components/Button/Button';
import { HeroCard } from '../../components/HeroCard/HeroCard';
import { isolateText } from '../../domain/text/isolateText';
import { useAppSelector } from '../../hooks/useAppStore';
import { useToday } from '../../hooks/useToday';
import { useFormatters } from '../../i18n';
import { selectGoalsToReview } from '../../redux/selectors/goals';
import { useTheme } from '../../theme';

const MAX_LIST_LENGTH = 3;

/** Names the goals that Review would step through. */
export function GardenHero() {
  const { t } = useTranslation('garden');
  const { formatList } = useFormatters();
  const { direction } = useTheme();
  const navigation = useNavigation();
  const today = useToday();
  const goals = useAppSelector((state) => selectGoalsToReview(state, today), shallowEqual);
  if (goals.length === 0) {
    return <HeroCard icon="sun" title={t('hero.healthyTitle')} subtitle={t('hero.healthy')} />;
  }

  const nameCount = goals.length > MAX_LIST_LENGTH ? MAX_LIST_LENGTH - 1 : goals.length;
  const names = goals.slice(0, nameCount).map(({ title }) => isolateText(title, direction));
  const otherCount = goals.length - names.length;
  return (
    <HeroCard
      title={t('hero.title', { count: goals.length })}
      subtitle={formatList(
        otherCount > 0 ? [...names, t('hero.others', { number: otherCount })] : names,
      )}
      action={
        <Button
          label={t('review.title')}
          variant="surface"
          size="medium"
          onPress={() => navigation.navigate('GoalReview')}
        />
      }
    />
  );
}
