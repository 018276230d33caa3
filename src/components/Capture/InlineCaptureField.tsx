import { useState } from 'react';
import { useWindowDimensions, View, type StyleProp, type ViewStyle } from 'react-native';
import { TYPOGRAPHY, useStyles } from '../../theme';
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
        <FieldIcon isFocused={isFocused} />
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
      <FieldIcon isFocused={false} />
      <Text variant="bodyLarge" color="textMuted" style={[styles.fill, styles.inlineTitle]}>
        {label}
      </Text>
    </View>
  );
}

/** The plus, centred on the field's first line at any text size. */
function FieldIcon({ isFocused }: { isFocused: boolean }) {
  const styles = useStyles(createStyles);
  const height = TYPOGRAPHY.bodyLarge.lineHeight * useWindowDimensions().fontScale;
  return (
    <View style={[styles.fieldIcon, { height }]}>
      <Icon name="plus" size={20} color={isFocused ? 'primary' : 'textMuted'} />
    </View>
  );
}
