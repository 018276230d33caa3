import type { KeyboardEvent, ReactNode, Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

type WebTextInputProps = Omit<TextInputProps, 'onKeyPress' | 'onSubmitEditing'> & {
  onKeyPress?: (event: KeyboardEvent<HTMLInputElement>) => void;
  onSubmitEditing?: (event: { nativeEvent: { text: string } }) => void;
};

interface WebTextInput {
  render(props: WebTextInputProps, ref: Ref<unknown>): ReactNode;
}

/** The key code of a key press that an input method handles. */
const IME_KEY_CODE = 229;

/** Implements `submitBehavior`, which react-native-web ignores. */
export function emulateSubmitBehavior(): void {
  const component = TextInput as unknown as WebTextInput;
  const { render } = component;
  component.render = (props, ref) =>
    render(
      (props.submitBehavior ?? 'newline') === 'newline' ? props : withSubmitOnReturn(props),
      ref,
    );
}

function withSubmitOnReturn(props: WebTextInputProps): WebTextInputProps {
  return {
    ...props,
    blurOnSubmit: false,
    onKeyPress(event) {
      props.onKeyPress?.(event);
      const isComposing = event.nativeEvent.isComposing || event.keyCode === IME_KEY_CODE;
      if (event.key === 'Enter' && !isComposing) {
        event.preventDefault();
        props.onSubmitEditing?.({ nativeEvent: { text: event.currentTarget.value } });
        if (props.submitBehavior === 'blurAndSubmit') event.currentTarget.blur();
      }
    },
  };
}

/** A phone puts the cursor after a field's initial text, and a browser before it. */
export function emulateInitialCursor(): void {
  const focusedFields = new WeakSet<EventTarget>();
  document.addEventListener('focusin', ({ target }) => {
    if (target instanceof HTMLTextAreaElement && !focusedFields.has(target)) {
      focusedFields.add(target);
      target.setSelectionRange(target.value.length, target.value.length);
    }
  });
}
