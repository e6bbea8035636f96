import { useState } from "react";
import { createStore, type StoreApi } from "zustand";

export interface SlidePlace {
  id?: string;
  offset: number;
  /** Where it is easing from, if it is. */
  from?: number;
}

export type Slide = StoreApi<SlidePlace>;

export const useNewSlide = (): Slide =>
  useState(() => createStore<SlidePlace>(() => ({ offset: 0 })))[0];

export const offsetOf = (slide: Slide): number => slide.getState().offset;

export const jumpTo = (slide: Slide, offset: number): void =>
  slide.setState({ offset, from: undefined });

export function easeTo(slide: Slide, offset: number): void {
  const from = offsetOf(slide);
  if (from !== offset) slide.setState({ offset, from });
}

export function easeSoonTo(slide: Slide, offset: number): void {
  const released = slide.getState();
  requestAnimationFrame(() => slide.getState() === released && easeTo(slide, offset));
}

export const passTo = (slide: Slide, id: string): void => slide.setState({ id, offset: 0 }, true);
