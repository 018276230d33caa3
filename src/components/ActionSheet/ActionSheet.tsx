import { View } from 'react-native';
import type { IconName } from '../Icon/Icon';
import { ListRow } from '../ListRow/ListRow';
import { Sheet, type SheetStateProps } from '../Sheet/Sheet';

export interface SheetAction {
  label: string;
  icon: IconName;
  description?: string;
  isDestructive?: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

export interface ActionSheetProps extends SheetStateProps {
  title?: string;
  actions: readonly SheetAction[];
}

/** A menu. Choosing an action calls `onClose` and then its `onPress`, which may open another sheet. */
export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps) {
  return (
    <Sheet {...sheetProps}>
      <View>
        {actions.map(({ label, description, onPress, ...rowProps }) => (
          <ListRow
            key={label}
            {...rowProps}
            title={label}
            subtitle={description}
            hasChevron={false}
            onPress={() => {
              sheetProps.onClose();
              onPress();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
