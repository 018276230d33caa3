import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { HeroCard } from '../../components/HeroCard/HeroCard';
import { Icon } from '../../components/Icon/Icon';
import { TaskRow } from '../../components/TaskRow/TaskRow';
import { Text } from '../../components/Text/Text';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectCurrentContext } from '../../redux/localValues/currentContext';
import { styles } from './NextScreen.styles';

/** The most useful action in the current context. */
export function LeadTask({ taskId }: { taskId: string }) {
  const { t } = useTranslation('next');
  const context = useAppSelector(selectCurrentContext);
  return (
    <HeroCard style={[styles.row, styles.lead]}>
      <View style={styles.leadTitle}>
        <Icon name="crosshair" size={18} color="onTint" />
        <Text
          role="heading"
          variant="subtitle"
          weight="bold"
          color="onTint"
          numberOfLines={2}
          style={styles.leadText}
        >
          {t('lead', { name: context?.name ?? '' })}
        </Text>
      </View>
      <TaskRow taskId={taskId} />
    </HeroCard>
  );
}
