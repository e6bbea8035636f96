import { startTransition, useEffect, useLayoutEffect, useMemo } from "react";
import { Gesture, PointerType } from "react-native-gesture-handler";
import { isStrayTap } from "@/components/controls/doubleTap";
import {
  easeSoonTo,
  easeTo,
  jumpTo,
  offsetOf,
  passTo,
  useNewSlide,
} from "@/components/motion/slide";
import { scheduleOnRN, scheduleOnUI, useSharedValue } from "@/components/motion/threads";
import { paintFirst } from "@/store/useStoreSoon";
import { TICK_WIDTH } from "../layout";
import type { RowKind } from "../rowKind";
import { holdRow, releaseRow } from "./heldRow";
import { type Flick, joinRun, justFlickedId, noteFlick, unsettledBy } from "./settling";
import {
  type Board,
  flickStep,
  hasPageToward,
  pageAfter,
  rowAt,
  SLOP,
  type FlickDirection,
} from "./swipes";

/** How far a row can be pulled from its place. */
const REACH = 44;
/** The share of a pull that shows when there is nowhere to go. */
const RESISTED = 0.2;

/**
 * One pan serves a whole section. The way that a swipe sets out gives it to a row or to the pages,
 * and it counts only if it ends along that axis too, so it can never do both.
 */
export function useSectionGesture(
  { name, canGoUp, flick, open, tick }: RowKind,
  inView: Board,
  showPage: (page: number) => void
) {
  const start = useSharedValue({ x: 0, y: 0, rowTop: 0, id: "" });
  const owner = useSharedValue<"row" | "pages" | undefined>(undefined);
  const blockedBy = useSharedValue<Flick | null>(null);
  const shownStep = useSharedValue<FlickDirection | undefined>(undefined);
  const pull = useNewSlide();
  const pageDrag = useNewSlide();
  // A shared value, so that a change of rows does not rebuild the gesture.
  const board = useSharedValue(inView);
  useLayoutEffect(() => {
    board.set(inView);
    // A row that left while pulled must be in its place if it comes back.
    scheduleOnUI(() => {
      if (owner.get() !== "row") jumpTo(pull, 0);
    });
  }, [board, inView, owner, pull]);
  // Dragged pages wait for the turn to render, and then both move as one.
  useLayoutEffect(() => easeTo(pageDrag, 0), [pageDrag, inView.page, inView.pageCount]);
  useEffect(() => () => releaseRow(name), [name]);

  const gesture = useMemo(() => {
    function hold(id: string, step?: FlickDirection) {
      startTransition(() => holdRow({ section: name, id, step }));
    }
    function finish(id: string, step: FlickDirection) {
      // Only the flicked row reads the store urgently. The rest of Home follows once it is painted.
      paintFirst(() => {
        if (step !== 0) flick(id, step, joinRun());
        releaseRow(name);
      });
    }
    // Measured from the first touch, because a pan's own translation starts only at activation.
    const travelOf = (event: { absoluteX: number; absoluteY: number }) => {
      "worklet";
      const dx = event.absoluteX - start.get().x;
      const dy = event.absoluteY - start.get().y;
      return { dx, dy, upright: Math.abs(dy) > Math.abs(dx) };
    };

    const pan = Gesture.Pan()
      .withTestId(`swipe-${name}`)
      .minDistance(SLOP)
      .maxPointers(1)
      .onBegin(({ x, y, absoluteX, absoluteY }) => {
        const { id = "", top = 0 } = rowAt(board.get(), x, y, justFlickedId()) ?? {};
        start.set({ x: absoluteX, y: absoluteY, rowTop: absoluteY - y + top, id });
        blockedBy.set(unsettledBy(name, id, absoluteY));
        if (id !== "") scheduleOnRN(hold, id);
      })
      .onStart((event) => {
        const { id } = start.get();
        if (!travelOf(event).upright) owner.set("pages");
        else if (id !== "" && blockedBy.get() === null) {
          owner.set("row");
          passTo(pull, id);
        }
      })
      .onUpdate((event) => {
        const { dx, dy } = travelOf(event);
        if (owner.get() === "pages") {
          jumpTo(pageDrag, hasPageToward(board.get(), dx) ? dx : dx * RESISTED);
        } else if (owner.get() === "row") {
          jumpTo(pull, REACH * Math.tanh(dy / REACH) * (dy < 0 && !canGoUp ? RESISTED : 1));
          const step = flickStep(dy, 0, canGoUp);
          if (step !== shownStep.get()) scheduleOnRN(hold, start.get().id, step);
          shownStep.set(step);
        }
      })
      .onFinalize((event, finished) => {
        const { dx, dy, upright } = travelOf(event);
        const { id, rowTop } = start.get();
        const repeated = blockedBy.get();
        let step: FlickDirection = 0;
        if (owner.get() === "pages") {
          const { page } = board.get();
          const to = finished && !upright ? pageAfter(board.get(), dx, event.velocityX) : page;
          if (to === page) easeTo(pageDrag, 0);
          else scheduleOnRN(showPage, to);
        } else if (owner.get() === "row") {
          if (finished && upright) step = flickStep(dy, event.velocityY, canGoUp);
          const bottom = rowTop + board.get().pitch;
          if (step !== 0)
            noteFlick({ section: name, id, top: rowTop, bottom, sendsAway: !canGoUp });
          if (step === 0 || canGoUp) {
            // Half of the way back at once, so that a rapid next flick finds the row in its place.
            jumpTo(pull, offsetOf(pull) / 2);
            easeSoonTo(pull, 0);
          }
        } else if (finished && repeated) {
          // The finger is still flicking a row that has gone, so the wait starts again.
          noteFlick(repeated);
        }
        scheduleOnRN(finish, id, step);
        owner.set(undefined);
        shownStep.set(undefined);
      });

    const tap = Gesture.Tap()
      .withTestId(`tap-${name}`)
      .maxDistance(SLOP)
      .maxDuration(1000)
      .runOnJS(true)
      .onEnd(({ x, y, absoluteX: pageX, absoluteY: pageY, pointerType }, finished) => {
        // The library makes a tap of Enter and Space, which the row has already answered.
        if (pointerType === PointerType.KEY) return;
        const id = rowAt(board.get(), x, y, justFlickedId())?.id;
        if (!finished || !id || isStrayTap(name + id, { pageX, pageY })) return;
        if (tick && x < board.get().left + TICK_WIDTH) paintFirst(() => tick(id));
        else open(id);
      });
    return Gesture.Exclusive(pan, tap);
  }, [
    name,
    canGoUp,
    flick,
    open,
    tick,
    board,
    showPage,
    start,
    owner,
    blockedBy,
    shownStep,
    pull,
    pageDrag,
  ]);

  return { gesture, pull, pageDrag };
}
