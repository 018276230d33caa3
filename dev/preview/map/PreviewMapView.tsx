import { useRef, useState, type CSSProperties, type PointerEvent } from 'react';
import { getEnclosingArea } from '../../../src/domain/contexts/geography';
import type { MapPin, MapViewProps } from '../../../src/services/map';
import { useTheme } from '../../../src/theme';
import './map.css';
import { MapBackground } from './MapBackground';
import {
  clusterPins,
  fitCamera,
  projectCoordinates,
  unprojectPoint,
  type Point,
} from './projection';

const LONG_PRESS_MS = 450;
const DRAG_THRESHOLD_PX = 6;
const SCALE_LIMITS = { min: 0.05, max: 60_000 };

const toPosition = ({ x, y }: Point): CSSProperties => ({ translate: `${x}px ${y}px` });

/** Stands in for react-native-maps: drag to pan, wheel or buttons to zoom, hold to drop a pin. */
export function PreviewMapView(props: MapViewProps) {
  const { pins, selectedArea, visibleArea, onPinPress, onLongPress } = props;
  const { isDark } = useTheme();
  const [fittedArea, setFittedArea] = useState(visibleArea);
  const [camera, setCamera] = useState(() => fitCamera(visibleArea));
  const [backgroundOffset, setBackgroundOffset] = useState({ x: 0, y: 0 });
  const gestureRef = useRef<{ point: Point; isDragging: boolean; timeout: number }>(null);

  if (visibleArea !== fittedArea) {
    setFittedArea(visibleArea);
    setCamera(fitCamera(visibleArea));
  }

  function zoomMap(factor: number) {
    const scale = camera.metersPerPixel / factor;
    const metersPerPixel = Math.max(SCALE_LIMITS.min, Math.min(SCALE_LIMITS.max, scale));
    setCamera({ ...camera, metersPerPixel });
  }

  function openCluster(members: MapPin[]) {
    const area = getEnclosingArea(members.map((pin) => ({ ...pin, radiusM: 5 })))!;
    setCamera(fitCamera({ ...area, radiusM: area.radiusM * 2 }));
  }

  function getPoint({ clientX, clientY, currentTarget }: PointerEvent): Point {
    const { left, top, width, height } = currentTarget.getBoundingClientRect();
    return { x: clientX - left - width / 2, y: clientY - top - height / 2 };
  }

  function startGesture(event: PointerEvent) {
    const point = getPoint(event);
    const timeout = window.setTimeout(() => {
      endGesture();
      onLongPress(unprojectPoint(camera, point));
    }, LONG_PRESS_MS);
    event.currentTarget.setPointerCapture(event.pointerId);
    gestureRef.current = { point, isDragging: false, timeout };
  }

  function continueGesture(event: PointerEvent) {
    const gesture = gestureRef.current;
    if (!gesture) {
      return;
    }
    const point = getPoint(event);
    const shift = { x: gesture.point.x - point.x, y: gesture.point.y - point.y };
    if (gesture.isDragging || Math.hypot(shift.x, shift.y) > DRAG_THRESHOLD_PX) {
      clearTimeout(gesture.timeout);
      gestureRef.current = { ...gesture, point, isDragging: true };
      setCamera((current) => ({ ...current, ...unprojectPoint(current, shift) }));
      setBackgroundOffset(({ x, y }) => ({ x: x - shift.x, y: y - shift.y }));
    }
  }

  function endGesture() {
    clearTimeout(gestureRef.current?.timeout);
    gestureRef.current = null;
  }

  return (
    <div
      className="map"
      dir="ltr"
      style={{ colorScheme: isDark ? 'dark' : 'light' }}
      onWheel={({ deltaY }) => zoomMap(2 ** (-deltaY / 300))}
    >
      <div
        className="map-surface"
        data-testid="map"
        onPointerDown={startGesture}
        onPointerMove={continueGesture}
        onPointerUp={endGesture}
        onPointerCancel={endGesture}
        onContextMenu={(event) => event.preventDefault()}
      >
        <MapBackground offset={backgroundOffset} />
      </div>
      {selectedArea && (
        <div className="map-anchor" style={toPosition(projectCoordinates(camera, selectedArea))}>
          <div
            className="map-circle"
            style={{ width: (2 * selectedArea.radiusM) / camera.metersPerPixel }}
          />
          <div className="map-pin" />
        </div>
      )}
      {clusterPins(camera, pins).map(({ point, pins: members }) => (
        <div key={members[0].id} className="map-anchor" style={toPosition(point)}>
          {members.length > 1 ? (
            <button
              className="map-cluster"
              aria-label={`${members.length} places`}
              onClick={() => openCluster(members)}
            >
              {members.length}
            </button>
          ) : (
            <>
              <button
                className="map-pin"
                aria-label={members[0].label}
                onClick={() => onPinPress(members[0].id)}
              />
              <span className="map-label" dir="auto" aria-hidden>
                {members[0].label}
              </span>
            </>
          )}
        </div>
      ))}
      <div className="map-zoom">
        <button aria-label="Zoom in" onClick={() => zoomMap(2)}>
          +
        </button>
        <button aria-label="Zoom out" onClick={() => zoomMap(0.5)}>
          −
        </button>
      </div>
    </div>
  );
}
