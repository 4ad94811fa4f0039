import { getAvailableNetworks, type Network, type Permit } from '@spanwise/core';
import { useState } from 'react';
import { useFleetData, useSettings } from '../../../store/hooks';

/** Every available network on `permit` is enabled until the user disables it for that permit. */
export function useNetworkSelection(permit: Permit | null) {
  const region = useSettings(settings => settings.region);
  const fleet = useFleetData(fleetData => fleetData.fleet);
  const regionFlags = useFleetData(fleetData => fleetData.regionFlags);
  const [disabled, setDisabled] = useState<{ permitId?: string; networks: Network[] }>({
    networks: [],
  });

  const available = getAvailableNetworks(region, fleet?.regionsEnabled ?? [], regionFlags);
  const permitted = available.filter(network => permit?.networks.includes(network));
  const disabledNetworks = disabled.permitId === permit?.id ? disabled.networks : [];

  return {
    available,
    permitted,
    enabled: permitted.filter(network => !disabledNetworks.includes(network)),
    setEnabled: (networks: Network[]) =>
      setDisabled({
        permitId: permit?.id,
        networks: permitted.filter(network => !networks.includes(network)),
      }),
  };
}

export type NetworkSelection = ReturnType<typeof useNetworkSelection>;
