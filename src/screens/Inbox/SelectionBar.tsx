import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../components/Icon/Icon';
import { useTabBarOffset } from '../../components/TabBar/useTabBarInset';
import { Text } from '../../components/Text/Text';
import { Touchable } from '../../components/Touchable/Touchable';
import { useStyles } from '../../theme';
import { createStyles } from './InboxScreen.styles';
import { ACTION_ICONS, FILING_ACTIONS, type FilingAction } from './rowActions';

/** Replaces the tab bar while items are selected. */
export function SelectionBar({ onAction }: { onAction: (action: FilingAction) => void }) {
  const { t } = useTranslation('inbox');
  const styles = useStyles(createStyles);
  const bottom = useTabBarOffset();
  return (
    <View role="toolbar" style={[styles.selectionBar, { bottom }]}>
      {FILING_ACTIONS.map((action) => {
        const color = action === 'delete' ? 'danger' : 'primary';
        return (
          <Touchable key={action} onPress={() => onAction(action)} style={styles.selectionAction}>
            <Icon name={ACTION_ICONS[action]} size={22} color={color} />
            <Text variant="tag" color={color} numberOfLines={1} maxFontSizeMultiplier={1.2}>
              {t(`actions.${action}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
