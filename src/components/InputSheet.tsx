import {type ComponentProps, type ComponentRef, type ReactElement, useRef, useState} from 'react';
import {Platform, type TextInput} from 'react-native';
import type {ParseResult} from '../domain/input/parseResult';
import {Button} from './Button';
import {type Message, Notice, SaveFailureNotice} from './Notice';
import {Sheet} from './Sheet';
import {Text} from './Text';
import {TextField} from './TextField';

/** Android opens no keyboard until the modal's window has focus, which follows `onShow`. */
const ANDROID_FOCUS_DELAY_MS = 150;

interface InputSheetProps<Value> {
  title: string;
  description?: string;
  field: Omit<ComponentProps<typeof TextField>, 'value' | 'onChangeText' | 'error'>;
  initialText: string;
  parse: (text: string) => ParseResult<Value>;
  /** The sheet closes when this succeeds. On a rejection it stays open, with the text. */
  onSave: (value: Value) => Promise<unknown> | void;
  onClose: () => void;
  saveLabel?: string;
  /** Shown when `onSave` fails. Defaults to a storage failure. */
  saveError?: Message;
}

/** Edits one value. Dismissing it with edited text asks first. */
export function InputSheet<Value>({
  title,
  description,
  field,
  initialText,
  parse,
  onSave,
  onClose,
  saveLabel = 'Save',
  saveError,
}: InputSheetProps<Value>): ReactElement {
  const isAndroid = Platform.OS === 'android';
  const inputRef = useRef<ComponentRef<typeof TextInput>>(null);
  const [text, setText] = useState(initialText);
  const [error, setError] = useState<string | null>(null);
  const [phase, setPhase] = useState<'editing' | 'saving' | 'saveFailed' | 'confirmingDiscard'>(
    'editing',
  );

  async function saveText(): Promise<void> {
    const result = parse(text);
    if (!result.isValid) {
      setError(result.message);
      return;
    }
    setPhase('saving');
    try {
      await onSave(result.value);
      onClose();
    } catch {
      setPhase('saveFailed');
    }
  }

  function scheduleFocus(): void {
    setTimeout(() => inputRef.current?.focus(), ANDROID_FOCUS_DELAY_MS);
  }

  function changeText(newText: string): void {
    setText(newText);
    setError(null);
    setPhase('editing');
  }

  return (
    <Sheet
      title={title}
      onShow={isAndroid ? scheduleFocus : undefined}
      onClose={text === initialText ? onClose : () => setPhase('confirmingDiscard')}>
      {description && <Text color="textSecondary">{description}</Text>}
      <TextField
        ref={inputRef}
        autoFocus={!isAndroid}
        selectTextOnFocus={!field.multiline}
        onSubmitEditing={field.multiline ? undefined : saveText}
        {...field}
        value={text}
        onChangeText={changeText}
        error={error}
      />
      {phase === 'saveFailed' && (saveError ? <Notice {...saveError} /> : <SaveFailureNotice />)}
      {phase === 'confirmingDiscard' && (
        <Notice tone="fair" title="Keep your change?" detail="What you typed isn’t saved yet." />
      )}
      <Button label={saveLabel} isBusy={phase === 'saving'} onPress={saveText} />
      {phase === 'confirmingDiscard' && (
        <Button label="Discard change" variant="dangerLink" onPress={onClose} />
      )}
    </Sheet>
  );
}
