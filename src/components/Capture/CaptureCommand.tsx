import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useServices } from '../../hooks/useServices';
import { quickAddRequested, sheetOpened } from '../../redux/slices/shellSlice';
import { useStyles } from '../../theme';
import { TextInput } from '../TextInput/TextInput';
import { createStyles } from './Capture.styles';
import { useCaptureEditor } from './useCaptureEditor';

const FOCUS_TIMEOUT_MS = 1500;

/** Handles Command-N: opens the Inbox, whose `QuickAddField` then takes the focus. */
export function CaptureCommand() {
  const dispatch = useAppDispatch();
  const { keyCommands } = useServices();
  const isRequested = useAppSelector((state) => state.shell.isQuickAddRequested);
  useEffect(
    () => keyCommands.onCaptureCommand(() => dispatch(quickAddRequested())),
    [dispatch, keyCommands],
  );
  return isRequested ? <KeyBuffer /> : null;
}

/** An invisible field on the Inbox's draft. It receives the keys typed while the Inbox opens. */
function KeyBuffer() {
  const styles = useStyles(createStyles);
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const editor = useCaptureEditor(null);

  useEffect(() => {
    navigation.navigate('Tabs', { screen: 'Inbox' }, { pop: true });
    // The field cannot take the focus under a sheet, or behind a screen that prevents removal.
    const timer = setTimeout(() => dispatch(sheetOpened('capture')), FOCUS_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [dispatch, navigation]);

  return (
    <TextInput
      aria-hidden
      testID="keyBuffer"
      autoFocus
      multiline
      submitBehavior="submit"
      value={editor.draft.text}
      onChangeText={editor.changeTitle}
      onSubmitEditing={({ nativeEvent }) => editor.submitItem(nativeEvent.text)}
      style={styles.keyBuffer}
    />
  );
}
