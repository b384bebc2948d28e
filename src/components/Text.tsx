import type {ReactElement} from 'react';
import {Text as NativeText, type TextProps as NativeTextProps} from 'react-native';
import {type ColorName, getNumeralStyle, TEXT_STYLES, type TextVariant, useTheme} from '../theme';

const MAX_TEXT_SCALE = 1.6;
const MAX_SCALED_NUMERAL_SIZE = 24;

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  /** Defaults to `textSecondary` for the variants `detail`, `caption` and `label`, else to `text`. */
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

const SECONDARY_VARIANTS: readonly TextVariant[] = ['detail', 'caption', 'label'];

export function Text({variant = 'body', color, align, style, ...props}: TextProps): ReactElement {
  const {colors} = useTheme();
  const colorName = color ?? (SECONDARY_VARIANTS.includes(variant) ? 'textSecondary' : 'text');
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_TEXT_SCALE}
      style={[TEXT_STYLES[variant], {color: colors[colorName], textAlign: align}, style]}
      {...props}
    />
  );
}

/** Tabular figures. The system's text size enlarges only small ones, so that all fit their card. */
export function Numeral({
  size,
  style,
  ...props
}: Omit<TextProps, 'variant'> & {size: number}): ReactElement {
  return (
    <Text
      numberOfLines={1}
      maxFontSizeMultiplier={Math.max(1, MAX_SCALED_NUMERAL_SIZE / size)}
      style={[getNumeralStyle(size), style]}
      {...props}
    />
  );
}
