import { expect, test, vi } from 'vitest';
import { createCameraListener } from '../../src/native/map/cameraListener';
import { createManualClock } from '../standIns/manualClock';

function createMapState(zoom, isGestureActive = false) {
  const bounds = { ne: [176, -37], sw: [174, -39] };
  return { properties: { bounds, center: [175, -38], zoom }, gestures: { isGestureActive } };
}

function createFixture() {
  const callbacks = { onPan: vi.fn(), onIdle: vi.fn() };
  const clock = createManualClock();
  return { ...callbacks, clock, listener: createCameraListener(() => callbacks, clock) };
}

test('a redraw of the same viewport is not reported again', () => {
  const { listener, onIdle } = createFixture();
  listener.handleIdle(createMapState(10));
  listener.handleIdle(createMapState(10));
  expect(onIdle).toHaveBeenCalledOnce();
});

test('the last viewport of a move is reported while the map is still drawing', () => {
  const { listener, onIdle, clock } = createFixture();
  listener.handleCameraChange(createMapState(10));
  listener.handleCameraChange(createMapState(11));
  clock.advanceTime(200);
  expect(onIdle).toHaveBeenCalledExactlyOnceWith({
    box: { west: 174, south: -39, east: 176, north: -37 },
    center: { lat: -38, lon: 175 },
    zoom: 11,
  });
});

test('a gesture is reported once', () => {
  const { listener, onPan } = createFixture();
  listener.handleCameraChange(createMapState(10, true));
  listener.handleCameraChange(createMapState(11, true));
  expect(onPan).toHaveBeenCalledOnce();
});

test('a move that the app makes is not a gesture', () => {
  const { listener, onPan } = createFixture();
  listener.handleCameraChange(createMapState(10));
  expect(onPan).not.toHaveBeenCalled();
});
