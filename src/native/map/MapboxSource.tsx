import { CircleLayer, FillLayer, LineLayer, ShapeSource, SymbolLayer } from '@rnmapbox/maps';
import type { LatLon } from '@spanwise/core';
import { memo, useMemo, useRef, type ComponentProps } from 'react';
import type { MapLayer, MapPress, MapSource } from '../../shared/services/map';
import { LABEL_FONT_STACK } from './mapboxStyles';

type SourcePressEvent = Parameters<NonNullable<ComponentProps<typeof ShapeSource>['onPress']>>[0];

interface MapboxSourceProps {
  source: MapSource;
  belowLayerId?: string;
  onPress?: (press: MapPress) => void;
  onClusterPress?: (center: LatLon, expansionZoom: number) => void;
}

/** The library takes `paint` and `layout` as one object with camel-case keys. */
function toLayerStyle(layer: MapLayer): object {
  const entries: [string, unknown][] = Object.entries({ ...layer.paint, ...layer.layout });
  return Object.fromEntries(
    entries.map(([key, value]) => [
      key.replace(/-(\w)/g, (_, letter: string) => letter.toUpperCase()),
      value,
    ]),
  );
}

function renderLayer(layer: MapLayer, belowLayerID?: string) {
  const style = toLayerStyle(layer);
  const props = {
    id: layer.id,
    belowLayerID,
    filter: layer.filter as ComponentProps<typeof LineLayer>['filter'],
    minZoomLevel: layer.minzoom,
    maxZoomLevel: layer.maxzoom,
  };
  switch (layer.type) {
    case 'line':
      return <LineLayer key={layer.id} {...props} style={style} />;
    case 'circle':
      return <CircleLayer key={layer.id} {...props} style={style} />;
    case 'fill':
      return <FillLayer key={layer.id} {...props} style={style} />;
    case 'symbol':
      return (
        <SymbolLayer key={layer.id} {...props} style={{ ...style, textFont: LABEL_FONT_STACK }} />
      );
  }
}

/** Memoized because `ShapeSource` serializes its whole shape on each render. */
export const MapboxSource = memo(
  ({ source, belowLayerId, onPress, onClusterPress }: MapboxSourceProps) => {
    const sourceRef = useRef<ShapeSource>(null);
    // The puck's data changes on every frame, and converting its styles each time is slow.
    const layerElements = useMemo(
      () => source.layers.map(layer => renderLayer(layer, belowLayerId)),
      [source.layers, belowLayerId],
    );

    async function handlePress({ features: [feature], coordinates }: SourcePressEvent) {
      const point = { lat: coordinates.latitude, lon: coordinates.longitude };
      if (feature.properties?.cluster && sourceRef.current) {
        onClusterPress?.(point, await sourceRef.current.getClusterExpansionZoom(feature));
      } else {
        onPress?.({ point, feature: { sourceId: source.id, properties: feature.properties } });
      }
    }

    return (
      <ShapeSource
        ref={sourceRef}
        id={source.id}
        shape={source.data}
        cluster={source.cluster !== undefined}
        clusterRadius={source.cluster?.radius}
        clusterMaxZoomLevel={source.cluster?.maxZoom}
        clusterProperties={source.cluster?.properties}
        onPress={
          source.isPressable || source.cluster ? event => void handlePress(event) : undefined
        }
      >
        {layerElements}
      </ShapeSource>
    );
  },
);
