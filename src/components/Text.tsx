import {StyleSheet, Text as NativeText, type TextProps as NativeTextProps} from 'react-native';
import {colors, typography, type ColorName, type TextVariant} from '../theme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

export function Text({variant = 'body', color = 'text', align, style, ...textProps}: TextProps) {
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      {...textProps}
      style={[styles.text, typography[variant], {color: colors[color], textAlign: align}, style]}
    />
  );
}

const styles = StyleSheet.create({
  text: {includeFontPadding: false},
});
