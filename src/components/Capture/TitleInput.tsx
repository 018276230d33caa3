import { View } from 'react-native';
// Unlike React Native's, this ScrollView scrolls inside a sheet on Android.
import { ScrollView } from 'react-native-gesture-handler';
import { useStyles } from '../../theme';
import { TextInput, type TextInputProps } from '../TextInput/TextInput';
import { createStyles } from './Capture.styles';
import { Highlights } from './Highlights';
import type { CaptureEditor } from './useCaptureEditor';

export interface TitleInputProps extends Pick<TextInputProps, 'autoFocus' | 'onFocus' | 'onBlur'> {
  editor: CaptureEditor;
  /** The placeholder and the accessibility label. */
  label: string;
  textStyle: 'sheetTitle' | 'inlineTitle';
}

/**
 * The first line of a capture. It is `multiline` so that it wraps and receives pasted line breaks,
 * which a single-line input drops on both platforms; `submitBehavior` still makes Return save.
 */
export function TitleInput({ editor, label, textStyle, ...inputProps }: TitleInputProps) {
  const styles = useStyles(createStyles);
  const { draft, tokens, titleRef, selection } = editor;
  return (
    // The input grows instead of scrolling, so that the highlights scroll together with it.
    <ScrollView nestedScrollEnabled keyboardShouldPersistTaps="always" style={styles.titleScroll}>
      <View>
        <Highlights text={draft.text} tokens={tokens} style={styles[textStyle]} />
        <TextInput
          {...inputProps}
          ref={titleRef}
          aria-label={label}
          placeholder={label}
          multiline
          scrollEnabled={false}
          submitBehavior="submit"
          returnKeyType="done"
          textBreakStrategy="simple"
          value={draft.text}
          selection={selection}
          onChangeText={editor.changeTitle}
          onSelectionChange={editor.changeSelection}
          onSubmitEditing={({ nativeEvent }) => editor.submitItem(nativeEvent.text)}
          style={styles[textStyle]}
        />
      </View>
    </ScrollView>
  );
}
