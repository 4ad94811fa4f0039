import type { GeoJSONSource, LayerSpecification, Map as MapLibreMap } from 'maplibre-gl';
import { PUCK_BOTTOM_LAYER_ID } from '../../../src/shared/map/puckSource';
import type { MapSource } from '../../../src/shared/services/map';

function addLayers(map: MapLibreMap, source: MapSource) {
  for (const layer of source.layers) {
    map.addLayer(
      layer.type === 'symbol'
        ? { ...layer, layout: { ...layer.layout, 'text-font': ['Inter-Bold'] } }
        : layer,
    );
  }
}

function removeLayers(map: MapLibreMap, source: MapSource) {
  source.layers.forEach(layer => map.removeLayer(layer.id));
}

export function addMapSource(map: MapLibreMap, source: MapSource) {
  const { id, data, cluster } = source;
  const clusterOptions = cluster && {
    cluster: true,
    clusterRadius: cluster.radius,
    clusterMaxZoom: cluster.maxZoom,
    clusterProperties: cluster.properties,
  };
  map.addSource(id, { type: 'geojson', data, ...clusterOptions });
  addLayers(map, source);
}

function updateMapSource(map: MapLibreMap, previous: MapSource, source: MapSource) {
  if (source.data !== previous.data) {
    void map.getSource<GeoJSONSource>(source.id)?.setData(source.data);
  }
  if (source.layers !== previous.layers) {
    removeLayers(map, previous);
    addLayers(map, source);
  }
}

export function syncMapSources(
  map: MapLibreMap,
  previousSources: readonly MapSource[],
  sources: readonly MapSource[],
) {
  for (const previous of previousSources) {
    if (!sources.some(source => source.id === previous.id)) {
      removeLayers(map, previous);
      map.removeSource(previous.id);
    }
  }
  for (const source of sources) {
    const previous = previousSources.find(({ id }) => id === source.id);
    if (previous) {
      updateMapSource(map, previous, source);
    } else {
      addMapSource(map, source);
    }
    source.layers.forEach(layer => map.moveLayer(layer.id, PUCK_BOTTOM_LAYER_ID));
  }
}

export function replaceBaseLayers(map: MapLibreMap, layers: LayerSpecification[]) {
  layers.forEach(layer => map.removeLayer(layer.id));
  const [firstAppLayerId] = map.getLayersOrder();
  layers.forEach(layer => map.addLayer(layer, firstAppLayerId));
}
