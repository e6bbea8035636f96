import { median } from "@/rules/lists";
import type { Position } from "@/rules/model";
import { metersBetween } from "@/rules/shops";

/** Screen points, to the right and down. */
export interface Offset {
  x: number;
  y: number;
}

export interface Extent {
  width: number;
  height: number;
}

/** A Web Mercator view, at the zoom levels that street maps share. */
export interface Viewpoint {
  centre: Position;
  zoom: number;
}

export const WHOLE_WORLD: Viewpoint = { centre: { lat: 20, lng: 0 }, zoom: 0 };

const EQUATOR_METERS = 40_075_017;
const RADIANS_PER_DEGREE = Math.PI / 180;
/** The projection is square, which cuts off the poles here. */
const MAX_LATITUDE = 85.051129;
const MAX_LONGITUDE_SPAN = 350;

const worldPoints = (zoom: number) => 256 * 2 ** zoom;
const pointsPerDegree = (zoom: number) => worldPoints(zoom) / 360;
const wrapLongitude = (degrees: number) => degrees - 360 * Math.round(degrees / 360);

export const clampMagnitude = (value: number, limit: number): number =>
  Math.max(-limit, Math.min(limit, value));

const latitudeRadians = (lat: number) => clampMagnitude(lat, MAX_LATITUDE) * RADIANS_PER_DEGREE;

/** Latitude stretched as the projection does, in degrees of longitude. */
const northing = (lat: number) => Math.asinh(Math.tan(latitudeRadians(lat))) / RADIANS_PER_DEGREE;

/** Where a place is drawn, from the view's centre and by the shorter way round the globe. */
export function offsetOf({ centre, zoom }: Viewpoint, place: Position): Offset {
  return {
    x: wrapLongitude(place.lng - centre.lng) * pointsPerDegree(zoom),
    y: (northing(centre.lat) - northing(place.lat)) * pointsPerDegree(zoom),
  };
}

export function placeAt({ centre, zoom }: Viewpoint, { x, y }: Offset): Position {
  const north = northing(centre.lat) - y / pointsPerDegree(zoom);
  const lat = Math.atan(Math.sinh(north * RADIANS_PER_DEGREE)) / RADIANS_PER_DEGREE;
  return {
    lat: clampMagnitude(lat, MAX_LATITUDE),
    lng: wrapLongitude(centre.lng + x / pointsPerDegree(zoom)),
  };
}

/** The degrees that a view covers. Apple Maps takes these and ignores a zoom level. */
export function spanOf(view: Viewpoint, { width, height }: Extent): Position {
  const latitudeAt = (y: number) => placeAt(view, { x: 0, y }).lat;
  return {
    lat: latitudeAt(-height / 2) - latitudeAt(height / 2),
    // A wider region's corners would pass each other round the globe.
    lng: Math.min(MAX_LONGITUDE_SPAN, width / pointsPerDegree(view.zoom)),
  };
}

/** The longest round distance (1, 2 or 5 times a power of ten) that fits in `maxWidth`. */
export function scaleBarOf(view: Viewpoint, maxWidth: number): { meters: number; width: number } {
  const metersPerPoint =
    (EQUATOR_METERS * Math.cos(latitudeRadians(view.centre.lat))) / worldPoints(view.zoom);
  const most = metersPerPoint * maxWidth;
  const power = 10 ** Math.floor(Math.log10(most));
  const meters = power * ([5, 2].find((step) => step * power <= most) ?? 1);
  return { meters, width: meters / metersPerPoint };
}

/** The places inside the view, at most `limit` of them, keeping those nearest its centre. */
export function placesInView<T extends Position>(
  view: Viewpoint,
  { width, height }: Extent,
  places: readonly T[],
  limit: number
): { place: T; offset: Offset }[] {
  const reach = ({ x, y }: Offset) => Math.hypot(x, y);
  return (
    places
      .map((place) => ({ place, offset: offsetOf(view, place) }))
      .filter(({ offset }) => Math.abs(offset.x) <= width / 2 && Math.abs(offset.y) <= height / 2)
      .sort((a, b) => reach(a.offset) - reach(b.offset))
      .slice(0, limit)
      // North first, so that pins overlap the same way wherever the view is.
      .sort((a, b) => b.place.lat - a.place.lat || a.place.lng - b.place.lng)
  );
}

/** The place amid the others. A mean could be open country, or be dragged away by one far shop. */
export function centralPlace<T extends Position>(places: readonly T[]): T | undefined {
  const middle = {
    lat: median(places.map(({ lat }) => lat)) ?? 0,
    lng: median(places.map(({ lng }) => lng)) ?? 0,
  };
  return places.reduce<T | undefined>(
    (best, place) =>
      best && metersBetween(middle, best) <= metersBetween(middle, place) ? best : place,
    undefined
  );
}

function middleAndLength(values: readonly number[]) {
  const low = values.reduce((a, b) => Math.min(a, b));
  const high = values.reduce((a, b) => Math.max(a, b));
  return { middle: (low + high) / 2, length: high - low };
}

/** The closest view that holds every place, and is no closer than `closest`. */
export function viewFitting(places: readonly Position[], room: Extent, closest: number): Viewpoint {
  const centre = centralPlace(places);
  if (!centre) return WHOLE_WORLD;
  const close = { centre, zoom: closest };
  const offsets = places.map((place) => offsetOf(close, place));
  const across = middleAndLength(offsets.map(({ x }) => x));
  const down = middleAndLength(offsets.map(({ y }) => y));
  const excess = Math.max(1, across.length / room.width, down.length / room.height);
  return {
    centre: placeAt(close, { x: across.middle, y: down.middle }),
    zoom: closest - Math.log2(excess),
  };
}
