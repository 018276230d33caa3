import { useState, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { countCodePoints } from '../../domain/text/countCodePoints';
import { useStyles } from '../../theme';
import { Icon, type IconName } from '../Icon/Icon';
import { LengthCounter } from '../LengthCounter/LengthCounter';
import { Text } from '../Text/Text';
import { TextInput, type TextInputProps } from '../TextInput/TextInput';
import { createStyles } from './TextField.styles';

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  /** Shown above the field, and its accessibility label. */
  label: string;
  /** Leaves `label` to screen readers, for a field that its placeholder explains. */
  isLabelHidden?: boolean;
  value: string;
  icon?: IconName;
  error?: string | null;
  /** Maximum length in code points. Shows a counter; the caller blocks saving past it. */
  limit?: number;
  /** A control inside the field, after the text. */
  endAccessory?: ReactNode;
  style?: StyleProp<ViewStyle>;
  inputStyle?: TextInputProps['style'];
}

/** A pill-shaped field, or a rounded box when `multiline`. Other props go to the input. */
export function TextField({
  label,
  isLabelHidden = false,
  icon,
  error,
  limit,
  endAccessory,
  style,
  inputStyle,
  ...props
}: TextFieldProps) {
  const styles = useStyles(createStyles);
  const [isFocused, setIsFocused] = useState(false);
  const isTooLong = limit !== undefined && countCodePoints(props.value) > limit;
  return (
    <View style={[styles.container, style]}>
      {!isLabelHidden && (
        <Text variant="label" color="textMuted">
          {label}
        </Text>
      )}
      <View
        style={[
          styles.field,
          props.multiline && styles.multilineField,
          props.readOnly && styles.readOnly,
          isFocused && styles.focused,
          (Boolean(error) || isTooLong) && styles.invalid,
        ]}
      >
        {icon && (
          <View style={styles.icon}>
            <Icon name={icon} color="textMuted" />
          </View>
        )}
        <TextInput
          aria-label={label}
          {...props}
          onFocus={(event) => {
            setIsFocused(true);
            props.onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            props.onBlur?.(event);
          }}
          style={[styles.input, props.multiline && styles.multilineInput, inputStyle]}
        />
        {endAccessory ? <View style={styles.endAccessory}>{endAccessory}</View> : null}
      </View>
      {error ? (
        <Text role="alert" aria-live="polite" variant="caption" color="danger">
          {error}
        </Text>
      ) : null}
      {limit !== undefined && <LengthCounter text={props.value} limit={limit} />}
    </View>
  );
}
