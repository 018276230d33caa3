import { Fragment } from 'react';
import { Text as NativeText, View, type TextStyle } from 'react-native';
import type { CaptureToken } from '../../domain/capture/types';
import { TONES, useStyles, useTheme } from '../../theme';
import { UserText } from '../UserText/UserText';
import { createStyles } from './Capture.styles';
import { getTokenTone } from './getTokenTone';

interface HighlightsProps {
  text: string;
  tokens: readonly CaptureToken[];
  /** The text metrics of the input that lies over the highlights. */
  style: TextStyle;
}

/**
 * Marks `tokens` in an invisible copy of `text`, which wraps and reorders as the input does.
 * Styling the input's own content instead would interrupt Japanese composition.
 */
export function Highlights({ text, tokens, style }: HighlightsProps) {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const titleTokens = tokens.filter(({ end }) => end <= text.length);
  if (titleTokens.length === 0) {
    return null;
  }
  return (
    <View aria-hidden style={styles.highlights}>
      <UserText
        text={text}
        variant="bodyLarge"
        color="surface"
        align="natural"
        textBreakStrategy="simple"
        style={style}
      >
        {titleTokens.map((token, index) => {
          const color = colors[TONES[getTokenTone(token)].background];
          return (
            <Fragment key={token.start}>
              {text.slice(titleTokens[index - 1]?.end ?? 0, token.start)}
              <NativeText style={{ color, backgroundColor: color }}>
                {text.slice(token.start, token.end)}
              </NativeText>
            </Fragment>
          );
        })}
        {text.slice(titleTokens.at(-1)?.end)}
      </UserText>
    </View>
  );
}
