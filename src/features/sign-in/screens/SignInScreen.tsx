import { zodResolver } from '@hookform/resolvers/zod';
import { codeRequestSchema } from '@spanwise/core';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { BrandMark, Button, Column, FormScreen, Notice, Text } from '../../../shared/components';
import { FormTextField, showRequestError } from '../../../shared/forms';
import type { ScreenProps } from '../../../shared/navigation/stack';
import { useSession } from '../../../store/hooks';
import { BridgeScene } from '../components/BridgeScene';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  const { t } = useTranslation('signIn');
  const { isExpired, requestCode } = useSession(session => session);
  const form = useForm({ resolver: zodResolver(codeRequestSchema), defaultValues: { email: '' } });
  const { errors, isSubmitting } = form.formState;

  const submitForm = form.handleSubmit(async ({ email }) => {
    try {
      await requestCode(email);
      navigation.navigate('SignInCode', { email });
    } catch (error) {
      showRequestError(form, error);
    }
  });

  return (
    <FormScreen
      footer={
        <Button
          label={t('email.submit')}
          isLoading={isSubmitting}
          onPress={() => void submitForm()}
        />
      }
    >
      <BrandMark />
      <BridgeScene />
      <Column>
        <Text role="heading" variant="display">
          {t('headline')}
        </Text>
        <Text color="secondary">{t('introduction')}</Text>
      </Column>
      {isExpired && <Notice tone="caution" message={t('sessionExpired')} />}
      {errors.root && <Notice tone="danger" message={errors.root.message} />}
      <FormTextField
        control={form.control}
        name="email"
        label={t('email.label')}
        placeholder={t('email.placeholder')}
        hint={t('email.hint')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={() => void submitForm()}
      />
    </FormScreen>
  );
}
