import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CONTEXT_ICONS } from '../../components/ContextSheet/contextIcons';
import { GoalPlant } from '../../components/GoalPlant/GoalPlant';
import type { Option } from '../../components/OptionSheet/OptionSheet';
import { URGENCY_TONES } from '../../components/UrgencyTag/urgencyTones';
import { URGENCIES } from '../../domain/capture/urgencyWords';
import {
  NEXT_VIEWS,
  NO_GOAL_ID,
  TASK_WINDOWS,
  type NextFilter,
} from '../../domain/next/nextFilter';
import { useAppSelector } from '../../hooks/useAppStore';
import { useTabSelector } from '../../hooks/useTabSelector';
import { useToday } from '../../hooks/useToday';
import { useFormatters } from '../../i18n';
import { selectContexts } from '../../redux/selectors/contexts';
import { selectActiveGoals } from '../../redux/selectors/goals';
import { selectViewCounts } from '../../redux/selectors/next';
import { useTheme } from '../../theme';
import { styles } from './NextScreen.styles';
import { VIEW_ICONS } from './viewIcons';

export type FilterField = keyof NextFilter;

/** Returns the choices for one `field` of the filter. Null is "any". */
export function useFilterOptions(
  filter: NextFilter,
  field: FilterField,
  isVisible: boolean,
): Option<string | null>[] {
  const { t } = useTranslation(['next', 'common']);
  const { formatNumber } = useFormatters();
  const { colors } = useTheme();
  const today = useToday();
  const contexts = useAppSelector(selectContexts);
  const goals = useAppSelector(selectActiveGoals);
  const counts = useTabSelector((state) => selectViewCounts(state, filter, today), isVisible);

  if (field === 'view') {
    return NEXT_VIEWS.map((view) => ({
      value: view,
      label: t(`views.${view}`),
      icon: VIEW_ICONS[view],
      detail: formatNumber(counts[view]),
    }));
  }

  const options: Record<typeof field, Option<string>[]> = {
    contextId: contexts.map(({ id, name, type }) => ({
      value: id,
      label: name,
      icon: CONTEXT_ICONS[type],
    })),
    goalId: [
      { value: NO_GOAL_ID, label: t('filters.noGoal'), icon: 'leaf', tone: 'neutral' },
      ...goals.map((goal) => ({
        value: goal.id,
        label: goal.title,
        startAccessory: (
          <View style={[styles.plantTile, { backgroundColor: colors.tintMuted }]}>
            <GoalPlant goal={goal} size={40} />
          </View>
        ),
      })),
    ],
    urgency: URGENCIES.map((urgency) => ({
      value: urgency,
      label: t(`common:urgency.${urgency}`),
      icon: 'flag',
      tone: URGENCY_TONES[urgency],
    })),
    window: TASK_WINDOWS.map((window) => ({
      value: window,
      label: t(`windows.${window}`),
      description: t('windows.description'),
      icon: 'calendar',
    })),
  };
  const hasNoContexts = field === 'contextId' && contexts.length === 0;
  const description = hasNoContexts ? t('filters.noContexts') : undefined;
  return [
    { value: null, label: t(`filters.any.${field}`), description, icon: 'list', tone: 'neutral' },
    ...options[field],
  ];
}
