import { UNIT_SYSTEMS } from '@spanwise/core';
import { useTranslation } from 'react-i18next';
import { ChipGroup, Section } from '../../../shared/components';
import { useSettings } from '../../../store/hooks';

const MAP_APPEARANCES = ['auto', 'day', 'night'] as const;

export function DisplaySection() {
  const { t } = useTranslation('settings');
  const { units, mapAppearance, updateSettings } = useSettings(settings => settings);
  return (
    <Section title={t('display')}>
      <ChipGroup
        label={t('units.label')}
        hint={t(`units.${units}.hint`)}
        options={UNIT_SYSTEMS.map(value => ({ value, label: t(`units.${value}.label`) }))}
        value={units}
        onChange={value => updateSettings({ units: value })}
      />
      <ChipGroup
        label={t('mapAppearance.label')}
        hint={mapAppearance === 'auto' ? t('mapAppearance.autoHint') : undefined}
        options={MAP_APPEARANCES.map(value => ({ value, label: t(`mapAppearance.${value}`) }))}
        value={mapAppearance}
        onChange={value => updateSettings({ mapAppearance: value })}
      />
    </Section>
  );
}
