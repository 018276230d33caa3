import { useTranslation } from 'react-i18next';
import { IconButton } from '../IconButton/IconButton';
import { TextField, type TextFieldProps } from '../TextField/TextField';

export interface SearchFieldProps extends Omit<TextFieldProps, 'label' | 'endAccessory'> {
  /** The placeholder and accessibility label. Default: "Search". */
  label?: string;
  onChangeText: (text: string) => void;
}

/** A search pill with a clear button. */
export function SearchField({ label, ...props }: SearchFieldProps) {
  const { t } = useTranslation();
  const fieldLabel = label ?? t('actions.search');
  return (
    <TextField
      role="searchbox"
      icon="search"
      label={fieldLabel}
      isLabelHidden
      placeholder={fieldLabel}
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
