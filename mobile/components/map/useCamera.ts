import { cameraShowing, offsetOf, ZOOM, type Camera, type Size } from '@belfry/core/geo/camera';
import { metresBetween, positionOf, type Position } from '@belfry/core/geo/distance';
import { useState } from 'react';
import { useTown } from '@/hooks/useConfig';
import type { PinMapProps } from './PinMap';

type Subject = Pick<PinMapProps, 'pins' | 'here' | 'fit'>;

const IN_TOWN_METRES = 15_000;
const GPS_DRIFT_METRES = 30;
/** For a town that has not placed its town hall yet. */
const FRANCE: Camera = { centre: { lat: 46.6, lng: 2.5 }, zoom: 5 };

function homeCamera({ pins, here, fit }: Subject, townHall: Position | null, size: Size): Camera {
  const inTown = here && (!townHall || metresBetween(here, townHall) < IN_TOWN_METRES);
  const centre = inTown ? here : townHall;
  if (pins.length > 0 && (fit || !centre)) return cameraShowing(pins, size);
  return centre ? { centre, zoom: ZOOM.town } : FRANCE;
}

function isInView(position: Position, camera: Camera, { width, height }: Size): boolean {
  const { x, y } = offsetOf(position, camera);
  return Math.abs(x) <= width / 2 && Math.abs(y) <= height / 2;
}

interface CameraControl {
  /** Where the surface was last sent. */
  sent: Camera;
  /** What it shows, once the reader has moved it. */
  seen: Camera;
  goTo(camera: Camera): void;
  onMove(camera: Camera): void;
}

/** Where a map looks: at its subject, until the reader moves it or the subject changes. */
export function useCamera(subject: Subject, size: Size): CameraControl {
  const home = homeCamera(subject, positionOf(useTown()), size);
  const [sent, setSent] = useState(home);
  const [seen, setSeen] = useState(home);
  const [followed, setFollowed] = useState(home.centre);

  function goTo(camera: Camera): void {
    setSent(camera);
    setSeen(camera);
  }

  if (metresBetween(followed, home.centre) > GPS_DRIFT_METRES) {
    setFollowed(home.centre);
    // A pin that was just placed by a tap must not slide away from under the finger.
    if (!subject.fit || !subject.pins.some((pin) => isInView(pin, seen, size))) goTo(home);
  }
  return { sent, seen, goTo, onMove: setSeen };
}
