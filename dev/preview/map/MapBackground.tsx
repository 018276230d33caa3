import { useId } from 'react';
import type { Point } from './projection';

const TILE_SIZE_PX = 360;

/** Invented streets and parks, which show that the map moves. The preview loads no tiles. */
export function MapBackground({ offset }: { offset: Point }) {
  const patternId = useId();
  return (
    <svg className="map-background" aria-hidden>
      <pattern
        id={patternId}
        width={TILE_SIZE_PX}
        height={TILE_SIZE_PX}
        patternUnits="userSpaceOnUse"
        patternTransform={`translate(${offset.x} ${offset.y}) rotate(-14)`}
      >
        <rect className="map-park" x="130" y="70" width="100" height="100" rx="10" />
        <rect className="map-park" x="10" y="250" width="40" height="100" rx="10" />
        <rect className="map-water" x="150" y="115" width="46" height="34" rx="17" />
        <path
          className="map-street"
          strokeWidth="4"
          d="M60 0v360M120 0v360M300 0v180M180 180v180M0 60h360M0 120h120M240 120h120M0 240h360M60 300h300"
        />
        <path className="map-street" strokeWidth="10" d="M240 0v360M0 180h360" />
        <path className="map-street" strokeWidth="4" d="M0 2h360M2 0v360" />
      </pattern>
      <rect width="100%" height="100%" fill={`url(#${patternId})`} />
    </svg>
  );
}
