import { View } from 'react-native';
import { useStyles } from '../../theme';
import { Text } from '../Text/Text';
import { UserText } from '../UserText/UserText';
import { createStyles } from './Sync.styles';

export interface NoticeValueProps {
  label: string;
  /** Nothing is rendered without it. */
  text: string | undefined;
  /** Marks the user's side of a comparison. */
  isHighlighted?: boolean;
}

/** A labelled text in a notice, which a screen reader reads as one element. */
export function NoticeValue({ label, text, isHighlighted = false }: NoticeValueProps) {
  const styles = useStyles(createStyles);
  if (text === undefined) {
    return null;
  }
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${text}`}
      style={[styles.noticeValue, isHighlighted && styles.highlightedValue]}
    >
      <Text variant="tag" color={isHighlighted ? 'primary' : 'textMuted'}>
        {label}
      </Text>
      <UserText selectable numberOfLines={6}>
        {text}
      </UserText>
    </View>
  );
}
