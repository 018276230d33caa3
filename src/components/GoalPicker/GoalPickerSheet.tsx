import type { ReactNode } from 'react';
import { Sheet, type SheetProps } from '../Sheet/Sheet';
import { GoalPicker, type GoalPickerProps } from './GoalPicker';

export interface GoalPickerSheetProps
  extends
    Pick<SheetProps, 'isOpen' | 'onClose' | 'title' | 'headerAccessory'>,
    Omit<GoalPickerProps, 'isInSheet'> {
  /** Further choices, under the grid. */
  children?: ReactNode;
}

/** The goal picker in a sheet. `onSelect` is called after `onClose`. */
export function GoalPickerSheet({
  isOpen,
  onClose,
  title,
  headerAccessory,
  onSelect,
  children,
  ...pickerProps
}: GoalPickerSheetProps) {
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={title} headerAccessory={headerAccessory}>
      <GoalPicker
        {...pickerProps}
        isInSheet
        onSelect={(choice) => {
          onClose();
          onSelect(choice);
        }}
      />
      {children}
    </Sheet>
  );
}
