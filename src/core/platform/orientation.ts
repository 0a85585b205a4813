export type Orientation = 'portrait' | 'landscape';

/** Renders nothing, and holds the screen that contains it in `orientation`. */
export interface OrientationLockProps {
  orientation: Orientation;
}
