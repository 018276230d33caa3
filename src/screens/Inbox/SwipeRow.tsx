import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, withTiming, type SharedValue } from 'react-native-reanimated';
import { Icon } from '../../components/Icon/Icon';
import { Text } from '../../components/Text/Text';
import { Touchable } from '../../components/Touchable/Touchable';
import { TONES, useStyles, useTheme } from '../../theme';
import { ACTION_ICONS, type RowAction } from './rowActions';
import { createStyles } from './SwipeRow.styles';
import { SLIDE_DURATION_MS, useRowSwipe, type RowPosition, type SwipeZone } from './useRowSwipe';

const ZONE_ACTIONS: Record<SwipeZone, RowAction> = {
  goal: 'goal',
  none: 'hideActions',
  actions: 'revealActions',
  task: 'task',
};

const REVEALED_ACTIONS = [
  { action: 'task', tone: TONES.tint },
  { action: 'later', tone: TONES.warning },
  { action: 'delete', tone: TONES.danger },
] as const;

interface SwipeRowProps {
  itemId: string;
  position: RowPosition;
  isEnabled: boolean;
  onAction: (action: RowAction) => void;
  children: ReactNode;
}

export function SwipeRow({ onAction, children, ...options }: SwipeRowProps) {
  const { gesture, offset, zone, directionSign, wasSwiped } = useRowSwipe({
    ...options,
    onRelease: (releasedZone) => onAction(ZONE_ACTIONS[releasedZone]),
  });
  const cardStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offset.get() * directionSign }],
  }));
  return (
    <View>
      {(wasSwiped || options.position === 'open') && (
        <SwipePanels offset={offset} zone={zone} position={options.position} onAction={onAction} />
      )}
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <Animated.View style={cardStyle}>{children}</Animated.View>
      </GestureDetector>
    </View>
  );
}

interface SwipePanelsProps extends Pick<SwipeRowProps, 'position' | 'onAction'> {
  offset: SharedValue<number>;
  zone: SharedValue<SwipeZone>;
}

/** The panels under the card. They mount on the first swipe, which keeps scrolling cheap. */
function SwipePanels({ offset, zone, position, onAction }: SwipePanelsProps) {
  const { t } = useTranslation('inbox');
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  const isOpen = position === 'open';
  const goalStyle = useAnimatedStyle(() => ({ opacity: offset.get() > 0 ? 1 : 0 }));
  const actionsStyle = useAnimatedStyle(() => ({ opacity: offset.get() < 0 ? 1 : 0 }));
  const fullSwipeStyle = useAnimatedStyle(() => ({
    opacity: withTiming(zone.get() === 'task' ? 1 : 0, { duration: SLIDE_DURATION_MS / 2 }),
  }));

  function renderLabel(action: 'goal' | 'task') {
    return (
      <>
        <Icon name={ACTION_ICONS[action]} color="onPrimary" />
        <Text weight="semiBold" color="onPrimary">
          {t(`actions.${action}`)}
        </Text>
      </>
    );
  }

  return (
    <>
      <Animated.View aria-hidden style={[styles.panel, styles.goalPanel, goalStyle]}>
        {renderLabel('goal')}
      </Animated.View>
      <Animated.View aria-hidden={!isOpen} style={[styles.panel, styles.actionPanel, actionsStyle]}>
        {REVEALED_ACTIONS.map(({ action, tone }) => (
          <Touchable
            key={action}
            feedback="dim"
            onPress={isOpen ? () => onAction(action) : undefined}
            style={[styles.action, { backgroundColor: colors[tone.background] }]}
          >
            <Icon name={ACTION_ICONS[action]} color={tone.foreground} />
            <Text
              variant="tag"
              color={tone.foreground}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={1.2}
            >
              {t(`actions.${action}`)}
            </Text>
          </Touchable>
        ))}
        <Animated.View aria-hidden style={[styles.panel, styles.fullSwipePanel, fullSwipeStyle]}>
          {renderLabel('task')}
        </Animated.View>
      </Animated.View>
    </>
  );
}
