import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import { Button } from '../../components/Button/Button';
import { HeroCard } from '../../components/HeroCard/HeroCard';
import { truncateText } from '../../domain/text/truncateText';
import { useAppSelector } from '../../hooks/useAppStore';
import { useToday } from '../../hooks/useToday';
import { useFormatters } from '../../i18n';
import { selectGoalsToReview } from '../../redux/selectors/goals';

const MAX_LIST_LENGTH = 3;
/** The code points that the listed titles share, so that the end of the list stays visible. */
const MAX_TOTAL_TITLE_LENGTH = 45;

/** Names the goals that Review would step through. */
export function GardenHero() {
  const { t } = useTranslation('garden');
  const { formatList } = useFormatters();
  const navigation = useNavigation();
  const today = useToday();
  const goals = useAppSelector((state) => selectGoalsToReview(state, today), shallowEqual);
  if (goals.length === 0) {
    return <HeroCard icon="sun" title={t('hero.healthyTitle')} subtitle={t('hero.healthy')} />;
  }

  const nameCount = goals.length > MAX_LIST_LENGTH ? MAX_LIST_LENGTH - 1 : goals.length;
  const maxTitleLength = Math.floor(
    MAX_TOTAL_TITLE_LENGTH / Math.min(goals.length, MAX_LIST_LENGTH),
  );
  const names = goals.slice(0, nameCount).map(({ title }) => truncateText(title, maxTitleLength));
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
