import { act, screen } from "@testing-library/react-native";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { wait } from "./app";

const PITCH = 66;
const SECTION_TOP = { low: 110, check: 420 };

async function fire(gestureId, events) {
  act(() => {
    fireGestureHandler(getByGestureTestId(gestureId), events);
    jest.runAllTicks();
  });
  await wait();
}

/** The middle of the row in view that is named as "low-Rice" or "check-Rice". */
function findRow(rowKey) {
  const [section, name] = rowKey.split("-");
  let slot = screen
    .getAllByTestId(`${section}-row`)
    .find((row) => row.props["aria-label"].startsWith(`${name},`));
  expect(slot).toBeDefined();
  while (slot.props.top === undefined) slot = slot.parent;
  const y = slot.props.top + PITCH / 2;
  const pointAt = (dx, dy) => ({
    x: 180 + dx,
    y: y + dy,
    absoluteX: 180 + dx,
    absoluteY: SECTION_TOP[section] + y + dy,
  });
  return { section, pointAt };
}

/** A finger that lands on a row, and lifts `dx` and `dy` away. */
export function drag(rowKey, { dx = 0, dy = 0 }) {
  const { section, pointAt } = findRow(rowKey);
  const at = (state, part) => ({
    state,
    ...pointAt(dx * part, dy * part),
    velocityX: 0,
    velocityY: 0,
  });
  return fire(`swipe-${section}`, [
    at(State.BEGAN, 0),
    at(State.ACTIVE, 0.3),
    at(State.ACTIVE, 0.8),
    at(State.END, 1),
  ]);
}

export const flickDown = (rowKey) => drag(rowKey, { dy: 40 });

export const flickUp = (rowKey) => drag(rowKey, { dy: -40 });

export function tap(rowKey) {
  const { section, pointAt } = findRow(rowKey);
  return fire(`tap-${section}`, [pointAt(0, 0)]);
}

export function tick(name) {
  return fire("tap-check", [findRow(`check-${name}`).pointAt(-140, 0)]);
}
