import { zodResolver } from '@hookform/resolvers/zod';
import { fleetInputSchema, regionSchema, type FleetInput } from '@spanwise/core';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, FormScreen, MultiChipGroup, Notice, Text } from '../../../shared/components';
import { formatRegion } from '../../../shared/wording';
import { useSession } from '../../../store/hooks';
import { FormTextField } from '../components/ControlledTextField';
import { showRequestError } from '../utils/showRequestError';

export function CreateFleetScreen() {
  const { t } = useTranslation('signIn');
  const createFleet = useSession(session => session.createFleet);
  const form = useForm<FleetInput>({
    resolver: zodResolver(fleetInputSchema),
    defaultValues: { name: '', displayName: '', regionsEnabled: ['NZ'] },
  });
  const { field: regions } = useController({ control: form.control, name: 'regionsEnabled' });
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
      <MultiChipGroup
        label={t('create.regions')}
        hint={t('create.regionsHint')}
        error={errors.regionsEnabled?.message}
        options={regionSchema.options.map(value => ({ value, label: formatRegion(value) }))}
        values={regions.value}
        onChange={regions.onChange}
      />
    </FormScreen>
  );
}
