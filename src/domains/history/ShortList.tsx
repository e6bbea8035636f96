import { type ReactNode, useState } from "react";
import { Box } from "@/components/bare/Box";
import { Button } from "@/components/controls/Button";

const AT_A_TIME = 30;

interface Props<T> {
  members: readonly T[];
  atFirst: number;
  children: (member: T) => ReactNode;
}

/** The start of a list inside a card. The rest comes on request. */
export function ShortList<T>({ members, atFirst, children }: Props<T>) {
  const [shown, show] = useState(atFirst);
  const more = Math.min(AT_A_TIME, members.length - shown);
  return (
    <Box>
      {members.slice(0, shown).map(children)}
      {more > 0 && (
        <Button kind="link" label={`Show ${more} more`} onPress={() => show(shown + AT_A_TIME)} />
      )}
    </Box>
  );
}
