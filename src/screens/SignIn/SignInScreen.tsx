import {type ReactElement, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {classifyApiError} from '../../api/apiFailure';
import {ApiErrorNotice} from '../../components/ApiErrorNotice';
import {Button} from '../../components/Button';
import {Icon} from '../../components/Icon';
import {Logo} from '../../components/Logo';
import {Row} from '../../components/Row';
import {Screen} from '../../components/Screen';
import {Text} from '../../components/Text';
import {TextField} from '../../components/TextField';
import {CODE_LENGTH, parseEmail} from '../../domain/input/signInInput';
import {useSendCode} from '../../hooks/account';
import {useIsCompactHeight} from '../../hooks/useIsCompactHeight';
import type {RootScreenProps} from '../../navigation/routes';
import {SPACING} from '../../theme';
import {useIsKeyboardVisible} from './useIsKeyboardVisible';

export function SignInScreen({navigation}: RootScreenProps<'SignIn'>): ReactElement {
  const [text, setText] = useState('');
  const [inputError, setInputError] = useState<string | null>(null);
  const isKeyboardVisible = useIsKeyboardVisible();
  const isCompact = useIsCompactHeight() || isKeyboardVisible;
  const sendCode = useSendCode();
  const areHintsVisible = !isKeyboardVisible && !(isCompact && sendCode.isError);
  const isRateLimited = classifyApiError(sendCode.error).kind === 'rateLimited';

  function submitEmail(): void {
    const email = parseEmail(text);
    if (!email.isValid) {
      setInputError(email.message);
    } else if (!sendCode.isPending) {
      sendCode.mutate(email.value, {
        onSuccess: () => navigation.navigate('VerifyCode', {email: email.value}),
      });
    }
  }

  function changeText(newText: string): void {
    setText(newText);
    setInputError(null);
    sendCode.reset();
  }

  return (
    <Screen
      footer={
        <View style={styles.form}>
          <TextField
            label="Email"
            icon="envelope"
            placeholder="name@example.com"
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="send"
            value={text}
            onChangeText={changeText}
            onSubmitEditing={submitEmail}
            error={inputError}
          />
          <ApiErrorNotice error={sendCode.error} />
          <Button
            label={sendCode.isError ? 'Retry' : 'Send sign-in code'}
            icon={sendCode.isError ? 'rotate-right' : undefined}
            isBusy={sendCode.isPending}
            onPress={submitEmail}
          />
          {isRateLimited && (
            <Button
              label="I already have a code"
              variant="link"
              onPress={() => navigation.navigate('VerifyCode', {email: sendCode.variables ?? ''})}
            />
          )}
          {areHintsVisible && (
            <>
              <Text variant="detail" align="center">
                We email you a {CODE_LENGTH}-digit code. No password needed.
              </Text>
              <Row gap={SPACING.sm} justify="center" style={!isCompact && styles.privacy}>
                <Icon name="lock" size={13} color="textSecondary" />
                <Text variant="detail">Your runs stay on this phone.</Text>
              </Row>
            </>
          )}
        </View>
      }>
      <View style={styles.brand}>
        <Logo size={isCompact ? 64 : 104} />
        <Text
          variant="title"
          role="heading"
          color="primary"
          maxFontSizeMultiplier={1}
          style={!isCompact && styles.name}>
          Instep
        </Text>
        <Text color="textSecondary" align="center">
          Run better from the ground up.
        </Text>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: {flexGrow: 1, alignItems: 'center', justifyContent: 'center'},
  name: {marginTop: SPACING.md, fontSize: 44, lineHeight: 54},
  form: {gap: SPACING.md},
  privacy: {marginTop: 72},
});
