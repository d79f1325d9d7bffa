import { useEffect, useRef, type ReactNode } from 'react';
import { useStore } from 'zustand';
import type { ColorScheme } from '@/constants/theme';
import { drawBaseMap } from './draw-base-map';
import type { MapEngine } from './map-engine';
import { attachMapGestures } from './map-gestures';

interface MapSurfaceProps {
  engine: MapEngine;
  scheme: ColorScheme;
}

/** The base map and its pointer input. Renders nothing without a layout, as under Jest. */
export function MapSurface({ engine, scheme }: MapSurfaceProps): ReactNode {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const isLaidOut = useStore(engine.store, (state) => state.isLaidOut);

  useEffect(() => {
    const canvas = canvasRef.current;
    if (!canvas) return;
    drawBaseMap(canvas, engine.store.getState(), scheme);
    return engine.store.subscribe((projection) => drawBaseMap(canvas, projection, scheme));
  }, [engine, scheme, isLaidOut]);

  useEffect(() => {
    if (canvasRef.current) return attachMapGestures(canvasRef.current, engine);
  }, [engine, isLaidOut]);

  if (!isLaidOut) return null;
  return (
    <canvas
      ref={canvasRef}
      style={{ position: 'absolute', width: '100%', height: '100%', cursor: 'grab' }}
    />
  );
}
