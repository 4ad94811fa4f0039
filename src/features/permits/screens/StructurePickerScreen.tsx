import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Screen } from '../../../shared/components';
import { useLeaveGuard } from '../../../shared/forms';
import type { ConditionTerms, ScreenProps } from '../../../shared/navigation/stack';
import { FilterChips } from '../../../shared/records';
import { ConditionSheet } from '../components/ConditionSheet';
import { MapPicker } from '../components/picker/MapPicker';
import { PastePicker } from '../components/picker/PastePicker';
import { SearchPicker } from '../components/picker/SearchPicker';
import { UnresolvedLinesNotice } from '../components/picker/UnresolvedLinesNotice';
import { useActivateRegion } from '../hooks/useActivateRegion';
import { usePastedList } from '../hooks/usePastedList';
import { useRegionStructures } from '../hooks/useRegionStructures';
import { useStructureSelection } from '../hooks/useStructureSelection';

const METHODS = ['search', 'map', 'paste'] as const;
const SELECTED_STATUSES = { exclusions: 'closed', conditions: 'warned' } as const;

export function StructurePickerScreen({ navigation, route }: ScreenProps<'StructurePicker'>) {
  const { t } = useTranslation('permits');
  const { region, listName, listedIds } = route.params;
  const regionStructures = useRegionStructures(region);
  const selection = useStructureSelection(listedIds);
  const { structures } = selection;
  const list = usePastedList(regionStructures, selection);
  const [method, setMethod] = useState<(typeof METHODS)[number]>('search');
  const [step, setStep] = useState<'selecting' | 'confirming' | 'condition'>('selecting');
  const { leaveDialog, allowLeaving } = useLeaveGuard(structures.length > 0 || list.text !== '');
  useActivateRegion(region);

  function returnStructures(terms: ConditionTerms | null): void {
    setStep('selecting');
    allowLeaving();
    navigation.popTo('PermitForm', { picked: { structures, terms } }, { merge: true });
  }

  function acceptSelection(): void {
    if (listName === 'conditions') {
      setStep('condition');
    } else {
      returnStructures(null);
    }
  }

  function showList(): void {
    setStep('selecting');
    setMethod('paste');
  }

  function resolvePastedText(): void {
    showList();
    list.resolveText();
  }

  function renderFooter() {
    if (list.isPending) {
      return (
        <Button
          icon="text-search"
          label={t('paste.match')}
          isLoading={list.isResolving}
          onPress={resolvePastedText}
        />
      );
    }
    const hasUnresolvedLines = list.unresolvedEntries.length > 0;
    if (step === 'confirming' && hasUnresolvedLines) {
      return (
        <UnresolvedLinesNotice
          entries={list.unresolvedEntries}
          onContinue={acceptSelection}
          onReview={showList}
        />
      );
    }
    return (
      <Button
        label={t(`${listName}.submit`, { count: structures.length })}
        isDisabled={structures.length === 0}
        onPress={hasUnresolvedLines ? () => setStep('confirming') : acceptSelection}
      />
    );
  }

  const methodOptions = METHODS.map(value => ({ value, label: t(`picker.methods.${value}`) }));
  const pickerProps = { ...regionStructures, selection };
  return (
    <Screen
      header={<FilterChips options={methodOptions} value={method} onChange={setMethod} />}
      footer={renderFooter()}
    >
      {method === 'search' && <SearchPicker {...pickerProps} />}
      {method === 'map' && (
        <MapPicker selectedStatus={SELECTED_STATUSES[listName]} {...pickerProps} />
      )}
      {method === 'paste' && <PastePicker list={list} selection={selection} />}
      {step === 'condition' && (
        <ConditionSheet
          subtitle={
            structures.length === 1
              ? structures[0].name
              : t('conditions.severalStructures', { count: structures.length })
          }
          onApply={returnStructures}
          onClose={() => setStep('selecting')}
        />
      )}
      {leaveDialog}
    </Screen>
  );
}
