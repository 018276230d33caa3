import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useStyles } from '../../theme';
import { Text } from '../Text/Text';
import { Touchable } from '../Touchable/Touchable';
import { TRACK_PADDING, createStyles } from './SegmentedControl.styles';

export interface SegmentedControlProps<Value extends string> {
  /** The accessibility label of the group. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
}

/** A single choice among two to four short options. Each segment has the role `radio`. */
export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  style,
}: SegmentedControlProps<Value>) {
  const styles = useStyles(createStyles);
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            feedback="dim"
            hitSlop={{ top: TRACK_PADDING, bottom: TRACK_PADDING }}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selectedSegment]}
          >
            <Text
              variant="chip"
              color={isSelected ? 'text' : 'textMuted'}
              align="center"
              numberOfLines={2}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
