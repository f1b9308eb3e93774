import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { hasErrorCode } from '../../../api/apiError';
import { Button } from '../../../components/Button';
import { ScreenBody } from '../../../components/ScreenBody';
import { useVerifySignInCode } from '../../../hooks/useAccount';
import { useBackButton } from '../../../hooks/useBackButton';
import { useExclusiveAction } from '../../../hooks/useExclusiveAction';
import { AccountHeadline } from '../AccountHeadline';
import { CodeField } from './CodeField';
import { ResendCodeButton } from './ResendCodeButton';
import { CODE_LENGTH } from './signInInput';
import { SubmitFooter } from './SubmitFooter';

interface Props {
  email: string;
  onChangeEmail: () => void;
  onSignedIn: () => void;
}

export function CodeStep({ email, onChangeEmail, onSignedIn }: Props) {
  const { t } = useTranslation();
  const [code, setCode] = useState('');
  const verifyCode = useVerifySignInCode(email);
  const isRejected = hasErrorCode(verifyCode.error, 'invalid_code');
  useBackButton(onChangeEmail);

  const submitCode = useExclusiveAction((completeCode: string) =>
    verifyCode.mutateAsync(completeCode).then(onSignedIn, (error) => {
      // After any other error the code stays for Retry.
      if (hasErrorCode(error, 'invalid_code')) setCode('');
    }),
  );

  function changeCode(nextCode: string) {
    if (verifyCode.isPending) return;
    verifyCode.reset();
    setCode(nextCode);
    if (nextCode.length === CODE_LENGTH) void submitCode(nextCode);
  }

  return (
    <ScreenBody
      footer={
        <SubmitFooter
          label={t('sync.code.submit')}
          error={isRejected ? null : verifyCode.error}
          isLoading={verifyCode.isPending}
          isDisabled={code.length < CODE_LENGTH}
          onSubmit={() => submitCode(code)}
        />
      }
    >
      <AccountHeadline
        icon="mail-unread"
        title={t('sync.code.title')}
        message={t('sync.code.message', { email })}
      />
      <CodeField
        code={code}
        errorMessage={isRejected ? t('sync.errors.invalidCode') : undefined}
        onChange={changeCode}
      />
      <View>
        <ResendCodeButton email={email} onCodeSent={() => changeCode('')} />
        <Button variant="text" label={t('sync.code.changeEmail')} onPress={onChangeEmail} />
      </View>
    </ScreenBody>
  );
}
