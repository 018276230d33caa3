import { useLayoutEffect, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getLanguageDirection } from '../../src/domain/languages';
import { resolveLanguage } from '../../src/i18n';

/**
 * react-native-web ignores the `direction` style when it resolves start and end. It takes the
 * direction from the nearest `lang` prop, and the browser takes it from the document.
 */
export function LanguageProvider({ children }: PropsWithChildren) {
  const { i18n } = useTranslation();
  const language = resolveLanguage([i18n.language]);

  useLayoutEffect(() => {
    document.documentElement.lang = language;
    document.documentElement.dir = getLanguageDirection(language);
  }, [language]);

  // React Native's types do not declare `lang`.
  const webProps = { lang: language };
  return (
    <View style={styles.root} {...webProps}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
