import type { Point } from 'react-native-maps';
import type { MapEngine } from './map-engine';
import { getFocalPoint, RADIANS_PER_DEGREE, unprojectPoint } from './map-projection';

const DRAG_THRESHOLD_DP = 6;
const LONG_PRESS_MS = 500;
const WHEEL_IDLE_MS = 150;
const WHEEL_DELTA_PER_ZOOM_LEVEL = 250;
const ROTATION_DEG_PER_DP = 0.5;

const getDistanceDp = (a: Point, b: Point): number => Math.hypot(a.x - b.x, a.y - b.y);
const getMidpoint = (a: Point, b: Point): Point => ({ x: (a.x + b.x) / 2, y: (a.y + b.y) / 2 });
const getAngleDeg = (a: Point, b: Point): number =>
  Math.atan2(b.y - a.y, b.x - a.x) / RADIANS_PER_DEGREE;

/**
 * Recognizes tap, long press, pan, pinch, two-finger rotation, wheel zoom and Shift-drag rotation.
 * Listens on the parent of `canvas`, so that a drag may start on a marker. Returns a function that
 * removes the listeners.
 */
export function attachMapGestures(canvas: HTMLCanvasElement, engine: MapEngine): () => void {
  const container = canvas.parentElement ?? canvas;
  const pointers = new Map<number, Point>();
  let phase: 'pressing' | 'longPressed' | 'dragging' = 'pressing';
  let longPressTimer: number | undefined;
  let wheelTimer: number | undefined;

  function getPoint(event: MouseEvent): Point {
    const { left, top } = canvas.getBoundingClientRect();
    return { x: event.clientX - left, y: event.clientY - top };
  }

  function handlePointerDown(event: PointerEvent): void {
    if (event.button !== 0) return;
    const point = getPoint(event);
    pointers.set(event.pointerId, point);
    window.clearTimeout(longPressTimer);
    phase = pointers.size > 1 ? 'dragging' : 'pressing';
    if (phase === 'dragging' || event.target !== canvas) return;
    longPressTimer = window.setTimeout(() => {
      phase = 'longPressed';
      engine.longPressMap(unprojectPoint(engine.store.getState(), point));
    }, LONG_PRESS_MS);
  }

  function handlePointerMove(event: PointerEvent): void {
    const from = pointers.get(event.pointerId);
    if (!from || phase === 'longPressed') return;
    const to = getPoint(event);
    if (phase === 'pressing' && getDistanceDp(from, to) < DRAG_THRESHOLD_DP) return;

    phase = 'dragging';
    window.clearTimeout(longPressTimer);
    container.setPointerCapture(event.pointerId);
    pointers.set(event.pointerId, to);
    const otherPoint = [...pointers.values()].find((point) => point !== to);
    if (otherPoint) {
      engine.applyGesture({
        from: getMidpoint(from, otherPoint),
        to: getMidpoint(to, otherPoint),
        zoomDelta: Math.log2(
          (getDistanceDp(to, otherPoint) + 1) / (getDistanceDp(from, otherPoint) + 1),
        ),
        headingDelta: getAngleDeg(from, otherPoint) - getAngleDeg(to, otherPoint),
      });
    } else if (event.shiftKey) {
      const pivot = getFocalPoint(engine.store.getState());
      const headingDelta = (to.x - from.x) * ROTATION_DEG_PER_DP;
      engine.applyGesture({ from: pivot, to: pivot, headingDelta });
    } else {
      engine.applyGesture({ from, to });
    }
  }

  function handlePointerEnd(event: PointerEvent): void {
    if (!pointers.delete(event.pointerId) || pointers.size > 0) return;
    window.clearTimeout(longPressTimer);
    if (phase === 'dragging') engine.endGesture();
    if (phase === 'pressing' && event.type === 'pointerup' && event.target === canvas) {
      engine.pressMap(unprojectPoint(engine.store.getState(), getPoint(event)));
    }
  }

  function handleWheel(event: WheelEvent): void {
    event.preventDefault();
    const point = getPoint(event);
    const zoomDelta = -event.deltaY / WHEEL_DELTA_PER_ZOOM_LEVEL;
    engine.applyGesture({ from: point, to: point, zoomDelta });
    window.clearTimeout(wheelTimer);
    wheelTimer = window.setTimeout(engine.endGesture, WHEEL_IDLE_MS);
  }

  const controller = new AbortController();
  const options = { signal: controller.signal, passive: false };
  container.style.touchAction = 'none';
  container.style.userSelect = 'none';
  container.addEventListener('pointerdown', handlePointerDown, options);
  container.addEventListener('pointermove', handlePointerMove, options);
  container.addEventListener('wheel', handleWheel, options);
  container.addEventListener('contextmenu', (event) => event.preventDefault(), options);
  // A sheet may open under the pointer before it is released.
  window.addEventListener('pointerup', handlePointerEnd, options);
  window.addEventListener('pointercancel', handlePointerEnd, options);
  // Suppresses the emulated click, which would hit that sheet.
  canvas.addEventListener(
    'touchend',
    (event) => event.cancelable && event.preventDefault(),
    options,
  );

  return () => {
    controller.abort();
    window.clearTimeout(longPressTimer);
    window.clearTimeout(wheelTimer);
  };
}
