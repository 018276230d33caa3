import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { SIZES, useStyles } from '../../theme';
import { Touchable } from '../Touchable/Touchable';
import { CHECKBOX_SIZE, createStyles } from './Checkbox.styles';
import { CheckboxIndicator, type CheckboxIndicatorProps } from './CheckboxIndicator';

export interface CheckboxProps extends CheckboxIndicatorProps {
  /** The accessibility label. */
  label: string;
  onChange: (isChecked: boolean) => void;
  isDisabled?: boolean;
  /** Content after the box. Tapping it toggles too. */
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function Checkbox({
  label,
  onChange,
  isDisabled,
  children,
  style,
  ...indicatorProps
}: CheckboxProps) {
  const styles = useStyles(createStyles);
  const { isChecked, size = CHECKBOX_SIZE } = indicatorProps;
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      disabled={isDisabled}
      feedback="dim"
      hitSlop={(SIZES.touchTarget - size) / 2}
      onPress={() => onChange(!isChecked)}
      style={[styles.checkbox, style]}
    >
      <CheckboxIndicator {...indicatorProps} />
      {children}
    </Touchable>
  );
}
