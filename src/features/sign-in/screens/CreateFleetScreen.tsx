import { zodResolver } from '@hookform/resolvers/zod';
import { fleetInputSchema, regionSchema, type FleetInput } from '@spanwise/core';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, FormScreen, Notice, Text } from '../../../shared/components';
import { FormMultiChipGroup, FormTextField, showRequestError } from '../../../shared/forms';
import { formatRegion } from '../../../shared/wording';
import { useSession } from '../../../store/hooks';

export function CreateFleetScreen() {
  const { t } = useTranslation('signIn');
  const createFleet = useSession(session => session.createFleet);
  const form = useForm<FleetInput>({
    resolver: zodResolver(fleetInputSchema),
    defaultValues: { name: '', displayName: '', regionsEnabled: ['NZ'] },
  });
  const { errors, isSubmitting } = form.formState;
  const submitForm = form.handleSubmit(input =>
    createFleet(input).catch(error => showRequestError(form, error)),
  );

  return (
    <FormScreen
      footer={
        <Button
          label={t('create.title')}
          isLoading={isSubmitting}
          onPress={() => void submitForm()}
        />
      }
    >
      <Text color="secondary">{t('create.description')}</Text>
      {errors.root && <Notice tone="danger" message={errors.root.message} />}
      <FormTextField
        control={form.control}
        name="name"
        label={t('create.name')}
        autoCapitalize="words"
      />
      <FormTextField
        control={form.control}
        name="displayName"
        label={t('displayName.label')}
        hint={t('displayName.hint')}
        autoCapitalize="words"
        autoComplete="name"
      />
      <FormMultiChipGroup
        control={form.control}
        name="regionsEnabled"
        label={t('create.regions')}
        hint={t('create.regionsHint')}
        options={regionSchema.options.map(value => ({ value, label: formatRegion(value) }))}
      />
    </FormScreen>
  );
}
