import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ContextSuggestion } from '../../domain/contexts/suggestContexts';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { useServices } from '../../hooks/useServices';
import { useFormatters } from '../../i18n';
import { SPACING } from '../../theme';
import { Button } from '../Button/Button';
import { CONTEXT_ICONS } from '../ContextSheet/contextIcons';
import { HeroCard } from '../HeroCard/HeroCard';
import { Icon } from '../Icon/Icon';
import { Touchable } from '../Touchable/Touchable';
import { styles } from './ContextSuggestion.styles';

interface SuggestionCardProps {
  suggestion: ContextSuggestion;
  taskCount: number;
  onApply: () => void;
  onDismiss: () => void;
}

export function SuggestionCard({ suggestion, taskCount, onApply, onDismiss }: SuggestionCardProps) {
  const { t } = useTranslation('contexts');
  const { haptics } = useServices();
  const { formatTime } = useFormatters();
  const isNarrow = useIsNarrowWindow();
  const { name } = suggestion.context;
  const tasks = taskCount > 0 ? t('taskCount', { count: taskCount }) : t('noTasks');

  function getSubtitle() {
    if (suggestion.type === 'place') {
      return taskCount > 0 ? t('suggestion.tasksHere', { count: taskCount }) : tasks;
    }
    const { event } = suggestion;
    return t('suggestion.event', {
      subject: suggestion.type === 'person' ? suggestion.contact.name : event.title,
      time: formatTime(new Date(event.startTimestamp)),
      tasks,
    });
  }

  return (
    <HeroCard
      icon={isNarrow ? undefined : CONTEXT_ICONS[suggestion.type]}
      title={suggestion.type === 'place' ? t('suggestion.atPlace', { name }) : name}
      titleLineCount={2}
      subtitle={getSubtitle()}
      style={[styles.banner, styles.card]}
      action={
        <View style={styles.actions}>
          <Button
            size="medium"
            label={t('suggestion.apply')}
            onPress={() => {
              haptics.playEffect('selection');
              onApply();
            }}
          />
          <Touchable
            aria-label={t('suggestion.dismiss')}
            hitSlop={SPACING.xs}
            onPress={onDismiss}
            style={styles.dismissButton}
          >
            <Icon name="x" size={18} color="onTint" />
          </Touchable>
        </View>
      }
    />
  );
}
