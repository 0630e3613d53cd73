import type {ReactNode} from 'react';
import {Dimensions, StyleSheet, Text, TextInput, type TextProps} from 'react-native';

/** react-native-web builds `Text` and `TextInput` with `forwardRef`. */
interface ForwardRefComponent {
  render(props: TextProps, ref: unknown): ReactNode;
}

function scaleTextProps(props: TextProps, fontScale: number): TextProps {
  const {allowFontScaling = true, maxFontSizeMultiplier, style} = props;
  const multiplier = allowFontScaling ? Math.min(fontScale, maxFontSizeMultiplier || Infinity) : 1;
  const {fontSize, lineHeight} = StyleSheet.flatten(style) ?? {};
  const scaledStyle = {
    fontSize: fontSize && fontSize * multiplier,
    lineHeight: lineHeight && lineHeight * multiplier,
  };
  return {...props, style: [style, scaledStyle]};
}

/** Applies a system text size as a phone does. react-native-web always reports a scale of 1. */
export function emulateFontScale(fontScale: number) {
  for (const component of [Text, TextInput] as unknown as ForwardRefComponent[]) {
    const {render} = component;
    component.render = (props, ref) => render(scaleTextProps(props, fontScale), ref);
  }
  const reportFontScale = () => Object.assign(Dimensions.get('window'), {fontScale});
  reportFontScale();
  Dimensions.addEventListener('change', reportFontScale);
}
