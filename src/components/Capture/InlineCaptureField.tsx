import { useState } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useStyles } from '../../theme';
import { Icon } from '../Icon/Icon';
import { Text } from '../Text/Text';
import { createStyles } from './Capture.styles';
import { CapturePanel } from './CapturePanel';
import { TitleInput } from './TitleInput';
import type { CaptureEditor } from './useCaptureEditor';

interface InlineCaptureFieldProps {
  editor: CaptureEditor;
  label: string;
  onFocus?: () => void;
  style?: StyleProp<ViewStyle>;
}

/** A pill that grows into the whole editor once it holds text. */
export function InlineCaptureField({ editor, label, onFocus, style }: InlineCaptureFieldProps) {
  const styles = useStyles(createStyles);
  const [isFocused, setIsFocused] = useState(false);
  const isExpanded = editor.status !== 'blank' || editor.hasDetails;
  return (
    <View
      style={[
        styles.field,
        isFocused && styles.focusedField,
        isExpanded && styles.expandedField,
        style,
      ]}
    >
      <View style={styles.titleRow}>
        <View style={styles.fieldIcon}>
          <Icon name="plus" size={20} color={isFocused ? 'primary' : 'textMuted'} />
        </View>
        <View style={styles.fill}>
          <TitleInput
            editor={editor}
            label={label}
            textStyle="inlineTitle"
            onFocus={() => {
              setIsFocused(true);
              onFocus?.();
            }}
            onBlur={() => setIsFocused(false)}
          />
        </View>
      </View>
      {isExpanded && <CapturePanel editor={editor} />}
    </View>
  );
}

/** Looks like an empty `InlineCaptureField`, and takes no input. */
export function CaptureFieldPlaceholder({ label }: { label: string }) {
  const styles = useStyles(createStyles);
  return (
    <View style={[styles.field, styles.titleRow]}>
      <View style={styles.fieldIcon}>
        <Icon name="plus" size={20} color="textMuted" />
      </View>
      <Text variant="bodyLarge" color="textMuted" style={[styles.fill, styles.inlineTitle]}>
        {label}
      </Text>
    </View>
  );
}
