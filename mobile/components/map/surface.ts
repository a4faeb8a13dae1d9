import type { Camera } from '@belfry/core/geo/camera';
import type { Position } from '@belfry/core/geo/distance';
import type { ComponentType, ReactNode } from 'react';

export interface MapMarker {
  /** Changes whenever the face does, since a phone draws each face once. */
  key: string;
  position: Position;
  /** What a screen reader says. */
  label: string;
  /** Drawn centred on the position. */
  face: ReactNode;
  onPress?(): void;
}

export interface MapSurfaceProps {
  /** Where to start. The map goes to each new one that it is given, and is otherwise the reader's to move. */
  camera: Camera;
  /** Later ones are drawn on top. */
  markers: readonly MapMarker[];
  /** The map has come to rest. */
  onMove(camera: Camera): void;
  onPress?(position: Position): void;
}

/** Draws the ground and the markers, and fills its parent. Screens use PinMap, which clusters on top of it. */
export type MapSurface = ComponentType<MapSurfaceProps>;
