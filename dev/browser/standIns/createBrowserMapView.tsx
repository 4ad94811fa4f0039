import { useImperativeHandle, useLayoutEffect, useRef, useState } from 'react';
import type { MapViewProps } from '../../../src/shared/services/map';
import { createMapController } from './createMapController';

export function createBrowserMapView(attribution: string) {
  return function BrowserMapView({ ref, ...props }: MapViewProps) {
    const containerRef = useRef<HTMLDivElement>(null);
    const controllerRef = useRef<ReturnType<typeof createMapController>>(null);
    const [initialProps] = useState(props);

    useLayoutEffect(() => {
      if (!containerRef.current) {
        return;
      }
      const controller = createMapController(containerRef.current, initialProps, attribution);
      controllerRef.current = controller;
      return () => controller.removeMap();
    }, [initialProps]);

    useLayoutEffect(() => controllerRef.current?.updateProps(props));
    useImperativeHandle(
      ref,
      () => ({ movePuck: position => controllerRef.current?.movePuck(position) }),
      [],
    );

    return <div ref={containerRef} role="group" aria-label={props.accessibilityLabel} />;
  };
}
