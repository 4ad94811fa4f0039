import { memberInputSchema, type MemberFields } from '@spanwise/core';
import { useTranslation } from 'react-i18next';
import {
  FormOptionList,
  FormSheet,
  FormTextField,
  useFormSubmit,
  useSchemaForm,
} from '../../../shared/forms';
import { useAppNavigation } from '../../../shared/navigation/stack';
import { useFleetData } from '../../../store/hooks';
import { ROLE_OPTIONS } from '../utils/roleOptions';

export function InviteSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation('users');
  const navigation = useAppNavigation();
  const createRecord = useFleetData(state => state.createRecord);
  const form = useSchemaForm<MemberFields>(memberInputSchema, { displayName: '', role: 'driver' });
  const submitForm = useFormSubmit(form);

  function createInvite(): void {
    submitForm({
      saveValues: fields => createRecord('members', fields),
      savedMessage: t('invite.created'),
      onSaved(memberId) {
        onClose();
        navigation.navigate('UserDetail', { memberId });
      },
    });
  }

  return (
    <FormSheet
      control={form.control}
      title={t('invite.open')}
      subtitle={t('invite.hint')}
      submitLabel={t('invite.submit')}
      onSubmit={createInvite}
      onClose={onClose}
    >
      <FormTextField
        control={form.control}
        name="displayName"
        label={t('invite.name')}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <FormOptionList control={form.control} name="role" label={t('role')} options={ROLE_OPTIONS} />
    </FormSheet>
  );
}
