import { toGeoJsonPosition } from '@spanwise/core';
import {
  AttributionControl,
  Map as MapLibreMap,
  setWorkerUrl,
  type GeoJSONSource,
  type MapMouseEvent,
} from 'maplibre-gl';
import workerUrl from 'maplibre-gl/dist/maplibre-gl-worker.mjs?worker&url';
import 'maplibre-gl/dist/maplibre-gl.css';
import destinationIconUrl from '../../../src/shared/assets/map/destination@3x.png';
import heightSignIconUrl from '../../../src/shared/assets/map/height-sign@3x.png';
import puckIconUrl from '../../../src/shared/assets/map/puck@3x.png';
import routeArrowIconUrl from '../../../src/shared/assets/map/route-arrow@3x.png';
import { createPuckAnimator } from '../../../src/shared/map/puckAnimator';
import {
  CAMERA_ANIMATION_MS,
  createPuckSource,
  PUCK_ANIMATION_MS,
  PUCK_SOURCE_ID,
} from '../../../src/shared/map/puckSource';
import type {
  MapCamera,
  MapIconName,
  MapViewProps,
  PuckPosition,
} from '../../../src/shared/services/map';
import { createBaseLayers, createBaseStyle } from './baseStyle';
import { addMapSource, replaceBaseLayers, syncMapSources } from './syncMapSources';

setWorkerUrl(workerUrl);

const ICON_URLS: Record<MapIconName, string> = {
  puck: puckIconUrl,
  'route-arrow': routeArrowIconUrl,
  destination: destinationIconUrl,
  'height-sign': heightSignIconUrl,
};
const NO_PADDING = { top: 0, right: 0, bottom: 0, left: 0 };
const HIT_RADIUS_PX = 22;

/** Keeps a maplibre-gl map in step with `MapViewProps`. */
export function createMapController(
  container: HTMLElement,
  initialProps: MapViewProps,
  attribution: string,
) {
  let props = initialProps;
  let isStyleReady = false;
  let puckPosition: PuckPosition | null = null;

  const map = new MapLibreMap({
    container,
    style: createBaseStyle(props.appearance),
    attributionControl: false,
    fadeDuration: 0,
  });
  map.addControl(
    new AttributionControl({ compact: false, customAttribution: attribution }),
    'bottom-left',
  );

  const puckAnimator = createPuckAnimator(position => {
    void map.getSource<GeoJSONSource>(PUCK_SOURCE_ID)?.setData(createPuckSource(position).data);
  });

  function moveCamera(camera: MapCamera, animate: boolean) {
    const animation = { animate, duration: CAMERA_ANIMATION_MS };
    if (camera.mode === 'fit') {
      const { west, south, east, north } = camera.box;
      map.setPadding(NO_PADDING);
      map.fitBounds([west, south, east, north], {
        ...animation,
        padding: camera.padding,
        maxZoom: 17,
        linear: true,
      });
    } else if (camera.mode === 'center') {
      map.easeTo({
        ...animation,
        center: toGeoJsonPosition(camera.center),
        zoom: camera.zoom,
        padding: camera.padding ?? NO_PADDING,
      });
    } else if (camera.mode === 'follow' && puckPosition) {
      map.easeTo({
        animate,
        duration: PUCK_ANIMATION_MS,
        easing: fraction => fraction,
        center: toGeoJsonPosition(puckPosition),
        bearing: puckPosition.headingDeg ?? map.getBearing(),
        zoom: camera.zoom,
        pitch: camera.pitchDeg,
        padding: camera.padding,
      });
    }
  }

  async function handleClick({ point, lngLat }: MapMouseEvent) {
    const layers = props.sources
      .filter(source => source.isPressable || source.cluster)
      .flatMap(source => source.layers.map(layer => layer.id));
    const [feature] = map.queryRenderedFeatures(
      [
        [point.x - HIT_RADIUS_PX, point.y - HIT_RADIUS_PX],
        [point.x + HIT_RADIUS_PX, point.y + HIT_RADIUS_PX],
      ],
      { layers },
    );
    if (feature?.properties.cluster) {
      const zoom = await map
        .getSource<GeoJSONSource>(feature.source)
        ?.getClusterExpansionZoom(Number(feature.properties.cluster_id));
      map.easeTo({ center: lngLat, zoom });
      props.onPan?.();
      return;
    }
    props.onPress?.({
      point: { lat: lngLat.lat, lon: lngLat.lng },
      feature: feature ? { sourceId: feature.source, properties: feature.properties } : null,
    });
  }

  function reportViewport() {
    const [[west, south], [east, north]] = map.getBounds().toArray();
    const { lat, lng } = map.getCenter();
    props.onIdle?.({
      box: { west, south, east, north },
      center: { lat, lon: lng },
      zoom: map.getZoom(),
    });
  }

  function positionAttribution() {
    container.style.setProperty('--attribution-inset', `${props.attributionBottomInset ?? 0}px`);
  }

  async function addAppLayers() {
    for (const [name, url] of Object.entries(ICON_URLS)) {
      const image = await map.loadImage(url);
      if (!container.isConnected) {
        return;
      }
      map.addImage(name, image.data, { pixelRatio: 3 });
    }
    addMapSource(map, createPuckSource(puckPosition));
    syncMapSources(map, [], props.sources);
    if (props.appearance !== initialProps.appearance) {
      replaceBaseLayers(map, createBaseLayers(props.appearance));
    }
    isStyleReady = true;
    reportViewport();
  }

  moveCamera(props.camera, false);
  positionAttribution();
  map.on('style.load', () => void addAppLayers());
  map.on('click', event => void handleClick(event));
  map.on('movestart', event => event.originalEvent && props.onPan?.());
  map.on('moveend', reportViewport);
  // Journeys wait on this attribute before they take a screenshot.
  map.on('render', () => container.toggleAttribute('data-map-busy', true));
  map.on('idle', () => container.toggleAttribute('data-map-busy', !isStyleReady));
  container.toggleAttribute('data-map-busy', true);

  return {
    updateProps(nextProps: MapViewProps) {
      const previous = props;
      props = nextProps;
      positionAttribution();
      if (props.camera !== previous.camera) {
        moveCamera(props.camera, isStyleReady);
      }
      if (isStyleReady && props.appearance !== previous.appearance) {
        replaceBaseLayers(map, createBaseLayers(props.appearance));
      }
      if (isStyleReady && props.sources !== previous.sources) {
        syncMapSources(map, previous.sources, props.sources);
      }
    },
    movePuck(position: PuckPosition) {
      const hadPosition = puckPosition !== null;
      puckPosition = position;
      puckAnimator.animateTo(position);
      if (props.camera.mode === 'follow') {
        moveCamera(props.camera, hadPosition);
      }
    },
    removeMap() {
      puckAnimator.stopAnimation();
      map.remove();
    },
  };
}
