import { useState, type ReactNode } from 'react';
import { countCodePoints } from '../../domain/text/countCodePoints';
import { isValidText } from '../../domain/text/isValidText';
import { useSubmit } from '../../hooks/useSubmit';
import { Button } from '../Button/Button';
import { FormSheet } from '../FormSheet/FormSheet';
import type { SheetStateProps } from '../Sheet/Sheet';
import { TextField } from '../TextField/TextField';

interface TextFormProps {
  label: string;
  initialText?: string;
  /** Maximum length in code points. */
  limit: number;
  isMultiline?: boolean;
  /** Allows submitting without text. */
  isOptional?: boolean;
  submitLabel: string;
  /** Receives the trimmed text. The sheet stays open if it resolves with false. */
  onSubmit: (text: string) => Promise<boolean>;
  /** Receives the text after each edit, or an empty string while it equals `initialText`. */
  onUnsavedTextChange?: (text: string) => void;
  /** Content between the field and the button. */
  children?: ReactNode;
}

export interface TextFormSheetProps extends TextFormProps, SheetStateProps {
  title: string;
}

/** A sheet with one text field and a button that saves it. */
export function TextFormSheet({ isOpen, title, ...formProps }: TextFormSheetProps) {
  return (
    <FormSheet isOpen={isOpen} title={title} onClose={formProps.onClose}>
      {(onDirtyChange) => <TextForm {...formProps} onDirtyChange={onDirtyChange} />}
    </FormSheet>
  );
}

function TextForm({
  label,
  initialText = '',
  limit,
  isMultiline = false,
  isOptional = false,
  submitLabel,
  onSubmit,
  onUnsavedTextChange,
  children,
  onClose,
  onDirtyChange,
}: TextFormProps & { onClose: () => void; onDirtyChange: (isDirty: boolean) => void }) {
  const [text, setText] = useState(initialText);
  const submit = useSubmit(onClose);

  function isValid(value: string) {
    return isOptional ? countCodePoints(value) <= limit : isValidText(value, limit);
  }

  function changeText(value: string) {
    setText(value);
    onDirtyChange(value !== initialText);
    onUnsavedTextChange?.(value === initialText ? '' : value);
  }

  function submitText(value: string) {
    if (isValid(value)) {
      void submit(() => onSubmit(value.trim()));
    }
  }

  return (
    <>
      <TextField
        autoFocus={!isOptional}
        label={label}
        value={text}
        limit={limit}
        multiline={isMultiline}
        returnKeyType={isMultiline ? 'default' : 'done'}
        submitBehavior={isMultiline ? 'newline' : 'submit'}
        onChangeText={changeText}
        onSubmitEditing={({ nativeEvent }) => submitText(nativeEvent.text)}
      />
      {children}
      <Button label={submitLabel} isDisabled={!isValid(text)} onPress={() => submitText(text)} />
    </>
  );
}
