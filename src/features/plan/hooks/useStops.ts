import { usePreventRemove } from '@react-navigation/native';
import type { LatLon } from '@spanwise/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { NamedPoint, StackParams } from '../../../shared/navigation/stack';
import type { StopRole, Stops } from '../utils/stops';

/** Four decimals are about 10 m. */
const PIN_NAME_DECIMALS = 4;

export interface StopEditor {
  stopRole: StopRole;
  method: 'search' | 'map';
  /** The point tapped on the map, until it is confirmed. */
  pin: NamedPoint | null;
}

function createStops(params: StackParams['Plan']): Stops {
  return { origin: null, via: params?.via ?? null, destination: params?.destination ?? null };
}

/** The trip's stops, and the search or map pick that is changing one of them. */
export function useStops(params: StackParams['Plan']) {
  const { t } = useTranslation('plan');
  const [stops, setStops] = useState(() => createStops(params));
  const [appliedParams, setAppliedParams] = useState(params);
  // Another screen can return to a mounted Plan with new stops.
  if (params && params !== appliedParams) {
    setAppliedParams(params);
    setStops(createStops(params));
  }
  const [editor, setEditor] = useState<StopEditor | null>(null);
  const closeEditor = () => setEditor(null);

  // The system's back action closes the editor, not the screen.
  usePreventRemove(editor !== null, closeEditor);

  function setStop(stopRole: StopRole, stop: NamedPoint | null) {
    setStops({ ...stops, [stopRole]: stop });
    closeEditor();
  }

  function openEditor(stopRole: StopRole, method: StopEditor['method'] = 'search') {
    setEditor({ stopRole, method, pin: null });
  }

  function movePin({ lat, lon }: LatLon) {
    const name = t('pick.pinName', {
      lat: lat.toFixed(PIN_NAME_DECIMALS),
      lon: lon.toFixed(PIN_NAME_DECIMALS),
    });
    setEditor(current => current && { ...current, pin: { lat, lon, name } });
  }

  return { stops, editor, setStop, openEditor, closeEditor, movePin };
}
