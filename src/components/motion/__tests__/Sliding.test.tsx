import { act, render, renderHook, screen } from "@testing-library/react-native";
import { getAnimatedStyle } from "react-native-reanimated";
import { easeSoonTo, easeTo, jumpTo, offsetOf, passTo, useNewSlide } from "../slide";
import { Sliding } from "../Sliding";

jest.useFakeTimers();

const shiftOf = (testID) => getAnimatedStyle(screen.getByTestId(testID)).transform;

function after(milliseconds, change = () => {}) {
  act(() => {
    change();
    jest.advanceTimersByTime(milliseconds);
  });
}

test("a shared slide moves only the view that it was passed to, from its place", () => {
  const slide = renderHook(useNewSlide).result.current;
  render(
    <>
      {["rice", "milk"].map((id) => (
        <Sliding key={id} testID={id} by={slide} axis="y" slideId={id} />
      ))}
    </>
  );
  after(20, () => (passTo(slide, "rice"), jumpTo(slide, 30)));
  expect(["rice", "milk"].map(shiftOf)).toEqual([[{ translateY: 30 }], [{ translateY: 0 }]]);
  after(20, () => passTo(slide, "milk"));
  expect(["rice", "milk"].map(shiftOf)).toEqual([[{ translateY: 0 }], [{ translateY: 0 }]]);
  after(20, () => jumpTo(slide, -12));
  expect(["rice", "milk"].map(shiftOf)).toEqual([[{ translateY: 0 }], [{ translateY: -12 }]]);
});

test.each([easeTo, easeSoonTo])("an eased view passes through the places between", (ease) => {
  const slide = renderHook(useNewSlide).result.current;
  render(<Sliding testID="page" by={slide} axis="x" />);
  after(20, () => jumpTo(slide, 80));
  after(70, () => ease(slide, 0));
  expect(offsetOf(slide)).toBeGreaterThan(0);
  expect(offsetOf(slide)).toBeLessThan(80);
  after(200);
  expect(shiftOf("page")).toEqual([{ translateX: 0 }]);
});
