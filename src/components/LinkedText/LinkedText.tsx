import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Text as NativeText } from 'react-native';
import { findLinks } from '../../domain/capture/findLinks';
import { showToast } from '../Toast/showToast';
import { UserText, type UserTextProps } from '../UserText/UserText';
import { styles } from './LinkedText.styles';

export interface LinkedTextProps extends Omit<UserTextProps, 'children' | 'text'> {
  children: string;
}

/** A user's text whose http and https links are underlined and open on tap. */
export function LinkedText({ children: text, ...props }: LinkedTextProps) {
  const { t } = useTranslation('conversation');

  function openLink(url: string) {
    Linking.openURL(url).catch(() => showToast({ message: t('toasts.linkFailed') }));
  }

  const parts: ReactNode[] = [];
  let offset = 0;
  for (const { start, end, url } of findLinks(text)) {
    parts.push(
      text.slice(offset, start),
      // The native Text inherits the font and color of its parent.
      <NativeText key={start} role="link" onPress={() => openLink(url)} style={styles.link}>
        {text.slice(start, end)}
      </NativeText>,
    );
    offset = end;
  }
  return (
    <UserText {...props} text={text}>
      {parts}
      {text.slice(offset)}
    </UserText>
  );
}
