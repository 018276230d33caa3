import type { ReactNode } from 'react';
import { Text as NativeText } from 'react-native';
import { findLinks } from '../../domain/capture/findLinks';
import { useOpenLink } from '../../hooks/useOpenLink';
import { UserText, type UserTextProps } from '../UserText/UserText';
import { styles } from './LinkedText.styles';

export interface LinkedTextProps extends Omit<UserTextProps, 'children' | 'text'> {
  children: string;
}

/** A user's text whose http and https links are underlined and open on tap. */
export function LinkedText({ children: text, ...props }: LinkedTextProps) {
  const openLink = useOpenLink();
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
