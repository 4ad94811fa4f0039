import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import {
  BrandMark,
  Column,
  FormScreen,
  ListRow,
  MenuRow,
  Notice,
  RowCard,
  Section,
  Text,
  useToast,
} from '../../../shared/components';
import { SearchableRows } from '../../../shared/search/SearchableRows';
import { useServices } from '../../../store/hooks';
import { NetworkSourceSection } from '../components/NetworkSourceSection';
import licensesByLibrary from '../libraryLicenses.json';

const DATA_TOPICS = [
  { key: 'server', icon: 'server-outline' },
  { key: 'device', icon: 'cellphone' },
  { key: 'location', icon: 'crosshairs-gps' },
  { key: 'analytics', icon: 'eye-off-outline' },
] as const;

const MAP_CREDITS = [
  { key: 'openStreetMap', url: 'https://www.openstreetmap.org/copyright' },
  { key: 'mapbox', url: 'https://www.mapbox.com/about/maps' },
] as const;

const LIBRARIES = Object.entries(licensesByLibrary);

function getLibraryName([name]: [string, string]): string {
  return name;
}

export function AboutScreen() {
  const { t } = useTranslation('settings', { keyPrefix: 'about' });
  const { appInfo } = useServices();
  const showToast = useToast();

  function openLink(url: string): void {
    Linking.openURL(url).catch(() => showToast(t('linkFailed'), 'danger'));
  }

  return (
    <FormScreen>
      <Column $align="center" $gap="xs">
        <BrandMark />
        <Text variant="caption" color="secondary">
          {t('version', { version: appInfo.version })}
        </Text>
      </Column>
      <Notice tone="caution" message={t('safety')} />
      <Section title={t('data.title')}>
        <RowCard>
          {DATA_TOPICS.map(({ key, icon }) => (
            <ListRow
              key={key}
              icon={icon}
              title={t(`data.${key}.title`)}
              subtitle={t(`data.${key}.subtitle`)}
            />
          ))}
        </RowCard>
      </Section>
      <Section title={t('map.title')}>
        <RowCard>
          {MAP_CREDITS.map(({ key, url }) => (
            <MenuRow
              key={key}
              title={t(`map.${key}.title`)}
              subtitle={t(`map.${key}.subtitle`)}
              onPress={() => openLink(url)}
            />
          ))}
        </RowCard>
      </Section>
      <NetworkSourceSection />
      <Section title={t('licenses')}>
        <SearchableRows
          items={LIBRARIES}
          getText={getLibraryName}
          searchLabel={t('searchLicenses')}
          renderItem={([name, license]) => (
            <MenuRow
              key={name}
              title={name}
              subtitle={license}
              onPress={() => openLink(`https://www.npmjs.com/package/${name}`)}
            />
          )}
        />
      </Section>
    </FormScreen>
  );
}
