import { useTranslation } from 'react-i18next';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { IconButton } from '../IconButton/IconButton';
import { TextField, type TextFieldProps } from '../TextField/TextField';

export interface SearchFieldProps extends Omit<TextFieldProps, 'label' | 'endAccessory'> {
  /** The accessibility label, and the default placeholder unless the window is narrow. */
  label: string;
  onChangeText: (text: string) => void;
}

/** A search pill with a clear button. */
export function SearchField({ label, ...props }: SearchFieldProps) {
  const { t } = useTranslation();
  // A placeholder cannot wrap.
  const placeholder = useIsNarrowWindow() ? t('actions.search') : label;
  return (
    <TextField
      role="searchbox"
      icon="search"
      label={label}
      isLabelHidden
      placeholder={placeholder}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      {...props}
      endAccessory={
        props.value !== '' && (
          <IconButton
            icon="x"
            variant="plain"
            label={t('field.clearSearch')}
            onPress={() => props.onChangeText('')}
          />
        )
      }
    />
  );
}
