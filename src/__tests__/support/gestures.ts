import { act } from "@testing-library/react-native";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { wait } from "./app";

async function fire(gestureId, events) {
  act(() => {
    fireGestureHandler(getByGestureTestId(gestureId), events);
    jest.runAllTicks();
  });
  await wait();
}

/** A finger that lands on a row at screen height `from`, and lifts `dx` and `dy` away. */
export function drag(rowKey, { dx = 0, dy = 0, from = 200 }) {
  const at = (state, part) => ({
    state,
    absoluteX: 180 + dx * part,
    absoluteY: from + dy * part,
    y: 28 + dy * part,
    velocityX: 0,
    velocityY: 0,
  });
  return fire(`flick-${rowKey}`, [
    at(State.BEGAN, 0),
    at(State.ACTIVE, 0.3),
    at(State.ACTIVE, 0.8),
    at(State.END, 1),
  ]);
}

export const flickDown = (rowKey, from) => drag(rowKey, { dy: 40, from });

export const flickUp = (rowKey, from) => drag(rowKey, { dy: -40, from });

export const tap = (rowKey) => fire(`tap-${rowKey}`, []);
