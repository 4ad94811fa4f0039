import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices, useSettings } from '../../store/hooks';
import type { MapViewProps } from '../services/map';
import type { Clock } from '../services/system';

const DAY_HOURS = { start: 7, end: 19 };
const APPEARANCE_CHECK_INTERVAL_MS = 60_000;

function getAppearanceByTime(clock: Clock): MapViewProps['appearance'] {
  const hour = new Date(clock.getTimeMs()).getHours();
  return hour >= DAY_HOURS.start && hour < DAY_HOURS.end ? 'day' : 'night';
}

function useMapAppearance(): MapViewProps['appearance'] {
  const { clock } = useServices();
  const setting = useSettings(settings => settings.mapAppearance);
  const [appearanceByTime, setAppearanceByTime] = useState(() => getAppearanceByTime(clock));
  useEffect(() => {
    const timer = setInterval(
      () => setAppearanceByTime(getAppearanceByTime(clock)),
      APPEARANCE_CHECK_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [clock]);
  return setting === 'auto' ? appearanceByTime : setting;
}

/** The map, in the day or night style. It fills its parent, behind any later siblings. */
export function AppMap(props: Omit<MapViewProps, 'appearance'>) {
  const { MapView } = useServices();
  const appearance = useMapAppearance();
  return (
    <View style={StyleSheet.absoluteFill}>
      <MapView appearance={appearance} {...props} />
    </View>
  );
}
