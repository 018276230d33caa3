import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../IconButton/IconButton';
import { styles as headerStyles } from '../NavigationHeader/NavigationHeader.styles';
import { SearchField } from '../SearchField/SearchField';
import { styles } from './SearchHeader.styles';

export interface SearchHeaderProps {
  label: string;
  query: string;
  onQueryChange: (query: string) => void;
  onBack: () => void;
}

/** A back button and a focused search field, in place of a `NavigationHeader`. */
export function SearchHeader({ label, query, onQueryChange, onBack }: SearchHeaderProps) {
  const { t } = useTranslation();
  return (
    <View style={headerStyles.header}>
      <IconButton icon="chevron-left" label={t('actions.back')} onPress={onBack} />
      <SearchField
        autoFocus
        label={label}
        value={query}
        onChangeText={onQueryChange}
        style={styles.field}
      />
    </View>
  );
}
