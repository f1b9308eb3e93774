import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, type TextInput } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { TextField } from '../../components/TextField';
import { MAX_TYPED_TEXT_LENGTH } from '../../config/scanning';

interface Props {
  initialText: string;
  /** False while the input is still off screen, where focusing it would scroll the sheet. */
  shouldFocus: boolean;
  onSubmit: (text: string) => void;
  onCancel: () => void;
}

/** Takes typed label text, or a correction of the recognised text. */
export function LabelTextEntry({ initialText, shouldFocus, onSubmit, onCancel }: Props) {
  const { t } = useTranslation();
  const [text, setText] = useState(initialText);
  const trimmedText = text.trim();
  const inputRef = useRef<TextInput>(null);

  useEffect(() => {
    if (shouldFocus) inputRef.current?.focus();
  }, [shouldFocus]);

  function submitText() {
    if (!trimmedText) return;
    Keyboard.dismiss();
    onSubmit(trimmedText);
  }

  return (
    <>
      <AppText role="heading" variant="title">
        {t(initialText ? 'scan.text.correctTitle' : 'scan.toolbar.type')}
      </AppText>
      <TextField
        ref={inputRef}
        label={t('labels.text.field')}
        placeholder={t('labels.text.placeholder')}
        value={text}
        onChangeText={setText}
        onSubmitEditing={submitText}
        isInSheet
        autoCapitalize="characters"
        autoCorrect={false}
        maxLength={MAX_TYPED_TEXT_LENGTH}
        multiline={initialText.includes('\n')}
        returnKeyType="search"
        submitBehavior="blurAndSubmit"
      />
      <Button label={t('scan.text.find')} isDisabled={!trimmedText} onPress={submitText} />
      <Button label={t('common.cancel')} variant="text" onPress={onCancel} />
    </>
  );
}
