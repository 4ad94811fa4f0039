import { zodResolver } from '@hookform/resolvers/zod';
import { fleetJoinSchema } from '@spanwise/core';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, FormScreen, Notice, Text } from '../../../shared/components';
import { FormTextField, showRequestError } from '../../../shared/forms';
import { useSession } from '../../../store/hooks';

export function JoinFleetScreen() {
  const { t } = useTranslation('signIn');
  const joinFleet = useSession(session => session.joinFleet);
  const form = useForm({
    resolver: zodResolver(fleetJoinSchema),
    defaultValues: { inviteCode: '', displayName: '' },
  });
  const { errors, isSubmitting } = form.formState;
  const submitForm = form.handleSubmit(input =>
    joinFleet(input).catch(error => showRequestError(form, error)),
  );

  return (
    <FormScreen
      footer={
        <Button
          label={t('join.submit')}
          isLoading={isSubmitting}
          onPress={() => void submitForm()}
        />
      }
    >
      <Text color="secondary">{t('join.description')}</Text>
      {errors.root && <Notice tone="danger" message={errors.root.message} />}
      <FormTextField
        control={form.control}
        name="inviteCode"
        label={t('join.inviteCode')}
        placeholder={t('join.placeholder')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <FormTextField
        control={form.control}
        name="displayName"
        label={t('displayName.label')}
        hint={t('displayName.hint')}
        autoCapitalize="words"
        autoComplete="name"
      />
    </FormScreen>
  );
}
