import { between, movedBy, type Offset, type Position } from './geometry';

export const ZOOM_LIMIT = 3;

/** The part of the canvas that is in view: its centre, and how many times it is enlarged. */
export interface Viewport extends Position {
  zoom: number;
}

export const WHOLE_CANVAS: Viewport = { x: 0.5, y: 0.5, zoom: 1 };

/** As near to that centre and zoom as shows nothing beyond the canvas. */
export function viewportAt({ x, y }: Position, wanted: number): Viewport {
  const zoom = between(1, wanted, ZOOM_LIMIT);
  const half = 0.5 / zoom;
  return { x: between(half, x, 1 - half), y: between(half, y, 1 - half), zoom };
}

/** After the canvas was pulled by so many of its units. */
export const panned = (view: Viewport, [right, down]: Offset): Viewport =>
  viewportAt(movedBy(view, -right, -down), view.zoom);

/** The position under a point of the view, which is also given from 0 to 1. */
export const positionUnder = ({ x, y, zoom }: Viewport, point: Position): Position => ({
  x: x + (point.x - 0.5) / zoom,
  y: y + (point.y - 0.5) / zoom,
});

/** Enlarged about a point of the view, which stays where it is. */
export function zoomedAbout(view: Viewport, point: Position, factor: number): Viewport {
  const { zoom } = viewportAt(view, view.zoom * factor);
  const fixed = positionUnder(view, point);
  return viewportAt(positionUnder({ ...fixed, zoom }, { x: 1 - point.x, y: 1 - point.y }), zoom);
}

/** The same view if the position is in it, and otherwise one around the position. */
export function showing(view: Viewport, position: Position): Viewport {
  const away = Math.max(Math.abs(position.x - view.x), Math.abs(position.y - view.y));
  return away * view.zoom <= 0.5 ? view : viewportAt(position, view.zoom);
}
