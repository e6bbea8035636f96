import fc from "fast-check";
import {
  centralPlace,
  offsetOf,
  placeAt,
  placesInView,
  scaleBarOf,
  spanOf,
  viewFitting,
} from "../mercator";
import { metersBetween } from "@/rules/shops";

const BERLIN = { lat: 52.52, lng: 13.405 };
const EXTENT = { width: 360, height: 200 };
const between = (min, max) => fc.double({ min, max, noNaN: true });
const views = fc.record({
  centre: fc.record({ lat: between(-70, 70), lng: between(-180, 180) }),
  zoom: fc.integer({ min: 8, max: 20 }),
});

test("the world is a square of 256 points that doubles with each zoom level", () => {
  const corner = offsetOf({ centre: { lat: 0, lng: 0 }, zoom: 3 }, { lat: 90, lng: 90 });
  expect(corner.x).toBe(512);
  expect(corner.y).toBeCloseTo(-1024, 3);
});

test("a place across the date line is drawn next door", () => {
  const view = { centre: { lat: 0, lng: 179.5 }, zoom: 3 };
  const offset = offsetOf(view, { lat: 0, lng: -179.5 });
  expect(offset.x).toBeCloseTo(2048 / 360);
  expect(placeAt(view, offset).lng).toBeCloseTo(-179.5);
});

test("a pin is drawn where it was dropped", () => {
  fc.assert(
    fc.property(views, between(-500, 500), between(-500, 500), (view, x, y) => {
      const drawn = offsetOf(view, placeAt(view, { x, y }));
      expect(Math.hypot(drawn.x - x, drawn.y - y)).toBeLessThan(0.01);
    })
  );
});

test("the scale bar agrees with the great-circle distance that it covers", () => {
  fc.assert(
    fc.property(views, (view) => {
      const { meters, width } = scaleBarOf(view, 100);
      expect(String(meters)).toMatch(/^[125]0*$/);
      expect(width).toBeGreaterThan(39.9);
      expect(width).toBeLessThanOrEqual(100.001);
      const covered = metersBetween(view.centre, placeAt(view, { x: width, y: 0 }));
      expect(covered / meters).toBeCloseTo(1, 2);
    })
  );
});

test("a view at 60 degrees north spans half as much latitude as longitude", () => {
  const span = spanOf({ centre: { lat: 60, lng: 0 }, zoom: 15 }, { width: 256, height: 256 });
  expect(span.lng).toBe(360 / 2 ** 15);
  expect(span.lat / span.lng).toBeCloseTo(0.5, 4);
});

test("only places in view are drawn, and a limit keeps those nearest the centre", () => {
  const view = { centre: BERLIN, zoom: 15 };
  const places = [170, 190, 0, -20].map((x) => ({ x, ...placeAt(view, { x, y: 0 }) }));
  const drawn = (limit) => placesInView(view, EXTENT, places, limit).map(({ place }) => place.x);
  expect(drawn(10)).toEqual([-20, 0, 170]);
  expect(drawn(2)).toEqual([-20, 0]);
});

test("the central place is amid the others, however far one lies", () => {
  const near = [-0.01, 0.01, 0.02].map((step) => ({ lat: 52.52 + step, lng: 13.405 + step }));
  expect(centralPlace([{ lat: -33.9, lng: -70.7 }, ...near, BERLIN])).toBe(BERLIN);
  expect(centralPlace([])).toBeUndefined();
});

test("a fitted view holds every place, and is no further out than it must be", () => {
  const places = fc.array(fc.record({ lat: between(-90, 90), lng: between(-180, 180) }), {
    minLength: 1,
  });
  fc.assert(
    fc.property(places, fc.integer({ min: 3, max: 20 }), (all, closest) => {
      const view = viewFitting(all, EXTENT, closest);
      const reach = Math.max(
        ...all
          .map((place) => offsetOf(view, place))
          .flatMap(({ x, y }) => [Math.abs(x) / EXTENT.width, Math.abs(y) / EXTENT.height])
      );
      expect(reach).toBeLessThan(0.501);
      expect(view.zoom === closest || (view.zoom < closest && reach > 0.499)).toBe(true);
    })
  );
});
