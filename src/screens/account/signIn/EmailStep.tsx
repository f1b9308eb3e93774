import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { FormTextField } from '../../../components/FormTextField';
import { ScreenBody } from '../../../components/ScreenBody';
import { useRequestSignInCode } from '../../../hooks/useAccount';
import { useWriteRunner } from '../../../hooks/useWriteRunner';
import { AccountHeadline } from '../AccountHeadline';
import { emailFormSchema, MAX_EMAIL_LENGTH } from './signInInput';
import { SubmitFooter } from './SubmitFooter';

interface Props {
  initialEmail: string;
  onCodeSent: (email: string) => void;
}

export function EmailStep({ initialEmail, onCodeSent }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestCode = useRequestSignInCode();
  const { runWrite, writeError } = useWriteRunner();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(emailFormSchema),
    defaultValues: { email: initialEmail },
  });

  async function sendCode({ email }: { email: string }) {
    await requestCode.mutateAsync(email);
    onCodeSent(email);
  }

  const submitForm = () => runWrite(handleSubmit(sendCode));

  return (
    <ScreenBody
      footer={
        <SubmitFooter
          label={t('sync.email.submit')}
          error={writeError}
          isLoading={requestCode.isPending}
          onSubmit={submitForm}
        />
      }
    >
      <AccountHeadline
        icon="sync"
        title={t('sync.email.title')}
        message={t('sync.email.message')}
      />
      <FormTextField
        control={control}
        name="email"
        label={t('sync.email.label')}
        placeholder={t('sync.email.placeholder')}
        maxLength={MAX_EMAIL_LENGTH}
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        inputMode="email"
        enterKeyHint="send"
        onSubmitEditing={submitForm}
      >
        <AppText variant="caption" color="textMuted">
          {t('sync.email.hint')}
        </AppText>
      </FormTextField>
      <Button
        variant="text"
        icon="shield-checkmark-outline"
        label={t('sync.email.privacy')}
        onPress={() => navigation.navigate('Privacy')}
      />
    </ScreenBody>
  );
}
