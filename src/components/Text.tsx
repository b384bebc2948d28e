import type {ReactElement} from 'react';
import {Text as NativeText, type TextProps as NativeTextProps} from 'react-native';
import {type ColorName, getNumeralStyle, TEXT_STYLES, type TextVariant, useTheme} from '../theme';

const MAX_TEXT_SCALE = 1.6;
const LARGE_NUMERAL_SIZE = 32;

export interface TextProps extends NativeTextProps {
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

/** Tabular figures. Large ones ignore the system's text size, so that they fit their ring or card. */
export function Numeral({
  size,
  style,
  ...props
}: Omit<TextProps, 'variant'> & {size: number}): ReactElement {
  return (
    <Text
      numberOfLines={1}
      maxFontSizeMultiplier={size >= LARGE_NUMERAL_SIZE ? 1 : 1.3}
      style={[getNumeralStyle(size), style]}
      {...props}
    />
  );
}
