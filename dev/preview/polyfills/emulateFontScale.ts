import type { ReactNode } from 'react';
import { Dimensions, StyleSheet, Text, TextInput, type TextProps } from 'react-native';
import { getFontScale } from '../fontScale';

interface ForwardRefComponent {
  render(props: TextProps, ref: unknown): ReactNode;
}

/** Scales text as a phone's text size setting does, which react-native-web ignores. */
export function emulateFontScale(): void {
  const fontScale = getFontScale();
  if (fontScale === 1) {
    return;
  }
  const getDimensions = Dimensions.get.bind(Dimensions);
  Dimensions.get = (name) => Object.assign(getDimensions(name), { fontScale });

  for (const component of [Text, TextInput] as unknown as ForwardRefComponent[]) {
    const { render } = component;
    component.render = (props, ref) => {
      const maxScale = props.allowFontScaling === false ? 1 : props.maxFontSizeMultiplier;
      const scale = Math.min(fontScale, maxScale || Infinity);
      const { fontSize, lineHeight } = StyleSheet.flatten(props.style) ?? {};
      const scaledStyle = {
        ...(fontSize && { fontSize: fontSize * scale }),
        ...(lineHeight && { lineHeight: lineHeight * scale }),
      };
      return render({ ...props, style: [props.style, scaledStyle] }, ref);
    };
  }
}
