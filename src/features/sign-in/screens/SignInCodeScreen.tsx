import { zodResolver } from '@hookform/resolvers/zod';
import { codeVerificationSchema } from '@spanwise/core';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, Column, FormScreen, Notice, Text, useToast } from '../../../shared/components';
import { showRequestError } from '../../../shared/forms';
import type { ScreenProps } from '../../../shared/navigation/stack';
import { useSession } from '../../../store/hooks';
import { CODE_LENGTH, CodeInput } from '../components/CodeInput';
import { useCountdown } from '../hooks/useCountdown';

const RESEND_DELAY_S = 30;

interface ResendButtonProps {
  email: string;
  onSent: () => void;
  onError: (error: unknown) => void;
}

function ResendButton({ email, onSent, onError }: ResendButtonProps) {
  const { t } = useTranslation('signIn');
  const requestCode = useSession(session => session.requestCode);
  const showToast = useToast();
  const { remainingS, restartCountdown } = useCountdown(RESEND_DELAY_S);
  const [isSending, setIsSending] = useState(false);

  async function resendCode() {
    setIsSending(true);
    try {
      await requestCode(email);
      restartCountdown();
      showToast(t('code.resent'));
      onSent();
    } catch (error) {
      onError(error);
    }
    setIsSending(false);
  }

  if (remainingS > 0) {
    return (
      <Text variant="caption" color="secondary" align="center">
        {t('code.resendIn', { seconds: remainingS })}
      </Text>
    );
  }
  return (
    <Button
      label={t('code.resend')}
      variant="secondary"
      isLoading={isSending}
      onPress={() => void resendCode()}
    />
  );
}

export function SignInCodeScreen({ route }: ScreenProps<'SignInCode'>) {
  const { t } = useTranslation('signIn');
  const { email } = route.params;
  const verifyCode = useSession(session => session.verifyCode);
  const form = useForm({
    resolver: zodResolver(codeVerificationSchema.pick({ code: true })),
    defaultValues: { code: '' },
  });
  const { field } = useController({ control: form.control, name: 'code' });
  const { errors, isSubmitting } = form.formState;
  const showError = (error: unknown) => showRequestError(form, error);
  const submitForm = form.handleSubmit(({ code }) => verifyCode(email, code).catch(showError));

  function changeCode(code: string) {
    const isNewlyComplete = code.length === CODE_LENGTH && code !== field.value;
    field.onChange(code);
    if (isNewlyComplete) {
      void submitForm();
    }
  }

  return (
    <FormScreen
      footer={
        <Button
          label={t('code.submit')}
          isLoading={isSubmitting}
          onPress={() => void submitForm()}
        />
      }
    >
      <Column $gap="xs">
        <Text role="heading" variant="title">
          {t('code.heading')}
        </Text>
        <Text color="secondary">
          {t('code.sentTo')} <Text variant="bodyStrong">{email}</Text>
        </Text>
      </Column>
      <CodeInput
        label={t('code.label')}
        hint={t('code.hint')}
        error={errors.code?.message}
        value={field.value}
        onChange={changeCode}
      />
      {errors.root && <Notice tone="danger" message={errors.root.message} />}
      <ResendButton email={email} onSent={() => form.reset()} onError={showError} />
    </FormScreen>
  );
}
