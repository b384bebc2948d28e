import {type ReactElement, useState} from 'react';
import {type ApiFailure, classifyApiError} from '../../api/apiFailure';
import {ApiErrorNotice} from '../../components/ApiErrorNotice';
import {Button} from '../../components/Button';
import {Notice} from '../../components/Notice';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {Text} from '../../components/Text';
import {CODE_LENGTH} from '../../domain/input/signInInput';
import {useSendCode, useVerifyCode} from '../../hooks/account';
import type {RootScreenProps} from '../../navigation/routes';
import {CodeInput} from './CodeInput';
import {ResendButton} from './ResendButton';

const CODE_REJECTIONS: ReadonlyArray<ApiFailure['kind']> = ['invalidCode', 'codeAttemptsExceeded'];

function isCodeRejected(error: Error | null): boolean {
  return CODE_REJECTIONS.includes(classifyApiError(error).kind);
}

export function VerifyCodeScreen({navigation, route}: RootScreenProps<'VerifyCode'>): ReactElement {
  const {email} = route.params;
  const [code, setCode] = useState('');
  const [resendCount, setResendCount] = useState(0);
  const verifyCode = useVerifyCode(email);
  const sendCode = useSendCode();
  const canRetry = verifyCode.isError && !isCodeRejected(verifyCode.error);

  function submitCode(fullCode: string): void {
    sendCode.reset();
    verifyCode.mutate(fullCode, {
      // After a first sign-in this screen is gone already; after a repeated one it returns to the action.
      onSuccess: () => navigation.goBack(),
      onError: error => isCodeRejected(error) && setCode(''),
    });
  }

  function changeCode(newCode: string): void {
    if (verifyCode.isPending || newCode === code) {
      return;
    }
    setCode(newCode);
    if (newCode.length === CODE_LENGTH) {
      submitCode(newCode);
    } else {
      verifyCode.reset();
    }
  }

  function resendCode(): void {
    verifyCode.reset();
    setCode('');
    sendCode.mutate(email, {onSuccess: () => setResendCount(resendCount + 1)});
  }

  return (
    <Screen title="Check your email" header={<ScreenHeader onBack={navigation.goBack} />}>
      <Text color="textSecondary">
        Enter the code we sent to <Text variant="bodyStrong">{email}</Text>. It works for 10
        minutes.
      </Text>
      <CodeInput code={code} onChange={changeCode} />
      <ApiErrorNotice error={verifyCode.error ?? sendCode.error} />
      {sendCode.isSuccess && (
        <Notice tone="good" icon="circle-check" title="A new code is on its way" />
      )}
      {canRetry && <Button label="Retry" icon="rotate-right" onPress={() => submitCode(code)} />}
      {verifyCode.isPending && (
        <Button label="Signing in" isBusy onPress={() => submitCode(code)} />
      )}
      <ResendButton key={resendCount} isBusy={sendCode.isPending} onPress={resendCode} />
    </Screen>
  );
}
