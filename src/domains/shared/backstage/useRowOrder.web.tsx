import { useRef } from "react";
import { View, type ViewProps } from "react-native";
import type { UseRowOrder } from "./useRowOrder";

const Cell = ({ index, ...rest }: ViewProps & { index: number }) => (
  <View {...rest} {...{ dataSet: { row: index } }} />
);

function putInOrder(list: HTMLElement) {
  const rows = [...list.querySelectorAll<HTMLElement>("[data-row]")];
  const sorted = [...rows].sort((a, b) => Number(a.dataset.row) - Number(b.dataset.row));
  if (sorted.every((row, at) => row === rows[at])) return;
  // A row that is moved loses the focus, so the others move around it.
  const at = Math.max(
    0,
    sorted.findIndex((row) => row.contains(document.activeElement))
  );
  sorted[at]?.before(...sorted.slice(0, at));
  sorted[at]?.after(...sorted.slice(at + 1));
}

/** A list reuses its rows for new data in any order, but a screen reader goes by the document's. */
export const useRowOrder: UseRowOrder = (list, data) => {
  const ordered = useRef(data);
  return {
    CellRendererComponent: Cell,
    onCommitLayoutEffect() {
      if (list.current && ordered.current !== data) putInOrder(list.current.getScrollableNode());
      ordered.current = data;
    },
  };
};
