import {type ComponentRef, type ReactElement, type Ref, useState} from 'react';
import {StyleSheet, TextInput, type TextInputProps, View} from 'react-native';
import {useAnnouncement} from '../hooks/useAnnouncement';
import {createThemedStyles, FONTS, RADIUS, SPACING, useTheme} from '../theme';
import {Icon, type IconName} from './Icon';
import {Row} from './Row';
import {Text} from './Text';

interface TextFieldProps extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  ref?: Ref<ComponentRef<typeof TextInput>>;
  label: string;
  icon?: IconName;
  unit?: string;
  /** Shown under the field while there is no `error`. */
  hint?: string;
  error?: string | null;
}

export function TextField({
  label,
  icon,
  unit,
  hint,
  error,
  ...input
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const {colors, isDark} = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={styles.field}>
      <Text variant="label" aria-hidden>
        {label}
      </Text>
      <Row style={[styles.box, isFocused && styles.focused, Boolean(error) && styles.invalid]}>
        {icon && <Icon name={icon} size={17} color="textSecondary" />}
        <TextInput
          aria-label={label}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={1.6}
          placeholderTextColor={colors.textSecondary}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, input.multiline && styles.multiline]}
          {...input}
        />
        {unit && <Text color="textSecondary">{unit}</Text>}
      </Row>
      <FieldError error={error} />
      {!error && hint && <Text variant="detail">{hint}</Text>}
    </View>
  );
}

/** The reason for refusing an input, on its own background so that it is legible on the gradient. */
function FieldError({error}: {error?: string | null}): ReactElement | null {
  const styles = useStyles();
  useAnnouncement(error);
  if (!error) {
    return null;
  }
  return (
    <Text role="alert" aria-live="polite" variant="detailStrong" color="poor" style={styles.error}>
      {error}
    </Text>
  );
}

const useStyles = createThemedStyles(({colors}) =>
  StyleSheet.create({
    field: {gap: SPACING.sm},
    box: {
      paddingHorizontal: SPACING.lg - 2,
      borderRadius: RADIUS.control,
      borderWidth: 1.5,
      borderColor: colors.divider,
      backgroundColor: colors.surface,
    },
    focused: {borderColor: colors.primary},
    invalid: {borderColor: colors.poor},
    // The box's border shows focus, so the input draws no outline of its own.
    input: {
      flex: 1,
      minWidth: 0,
      minHeight: 51,
      padding: 0,
      fontFamily: FONTS.medium,
      fontSize: 17,
      color: colors.text,
      outlineStyle: 'solid',
      outlineWidth: 0,
    },
    multiline: {
      minHeight: 112,
      maxHeight: 200,
      paddingVertical: SPACING.md,
      textAlignVertical: 'top',
    },
    error: {
      paddingHorizontal: SPACING.md,
      paddingVertical: SPACING.sm,
      borderRadius: RADIUS.control,
      overflow: 'hidden',
      backgroundColor: colors.poorBackground,
    },
  }),
);
