import {type ReactElement, useState} from 'react';
import {StyleSheet, TextInput, View} from 'react-native';
import {Row} from '../../components/Row';
import {Numeral} from '../../components/Text';
import {CODE_LENGTH, extractCodeDigits} from '../../domain/input/signInInput';
import {createThemedStyles, RADIUS, SPACING} from '../../theme';

interface CodeInputProps {
  code: string;
  onChange: (code: string) => void;
}

/** One invisible input over the boxes, so that paste and autofill work as in any field. */
export function CodeInput({code, onChange}: CodeInputProps): ReactElement {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View>
      <Row aria-hidden gap={SPACING.sm}>
        {Array.from({length: CODE_LENGTH}, (_, index) => (
          <View
            key={index}
            style={[styles.box, isFocused && index === code.length && styles.activeBox]}>
            <Numeral size={32}>{code[index]}</Numeral>
          </View>
        ))}
      </Row>
      <TextInput
        aria-label="Sign-in code"
        autoFocus
        caretHidden
        autoComplete="one-time-code"
        inputMode="numeric"
        value={code}
        onChangeText={text => onChange(extractCodeDigits(text))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={styles.input}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({colors, shadow, isDark}) =>
  StyleSheet.create({
    box: {
      flex: 1,
      height: 64,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADIUS.control,
      borderWidth: 2,
      borderColor: isDark ? colors.divider : colors.surface,
      backgroundColor: colors.surface,
      ...shadow,
    },
    activeBox: {borderColor: colors.primary},
    // iOS delivers no touch to a view with an opacity under 0.01.
    input: {position: 'absolute', inset: 0, opacity: 0.02, color: colors.transparent},
  }),
);
