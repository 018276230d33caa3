import { View, type ViewProps } from 'react-native';
import { useStyles } from '../../theme';
import { Touchable } from '../Touchable/Touchable';
import { createStyles } from './Card.styles';

export interface CardProps extends ViewProps {
  /** Makes the card one button. Screen readers then cannot reach controls nested in it. */
  onPress?: () => void;
  /** Draws a primary outline without changing the layout. */
  isSelected?: boolean;
}

/** A white rounded surface with 14×16 padding. */
export function Card({ onPress, isSelected, style, children, ...props }: CardProps) {
  const styles = useStyles(createStyles);
  const cardStyle = [styles.card, isSelected && styles.selected, style];
  if (onPress) {
    return (
      <Touchable {...props} onPress={onPress} style={cardStyle}>
        {children}
      </Touchable>
    );
  }
  return (
    <View {...props} style={cardStyle}>
      {children}
    </View>
  );
}
