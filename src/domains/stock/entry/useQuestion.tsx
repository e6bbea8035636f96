import { useState } from "react";
import { Dialog } from "@/components/overlays/Dialog";

interface Question {
  title: string;
  message: string;
  yes: string;
  no: string;
}

/** Resolves to the answer, or to none when the shopper cancels. */
export type Ask = (question: Question) => Promise<boolean | undefined>;

/** Lets a save stop for one question after another. Render `dialog`. */
export function useQuestion() {
  "use memo";
  const [open, setOpen] = useState<Question & { resolve: (answer?: boolean) => void }>();
  const ask: Ask = (question) => new Promise((resolve) => setOpen({ ...question, resolve }));
  const answer = (given?: boolean) => () => {
    setOpen(undefined);
    open?.resolve(given);
  };
  const dialog = open && (
    <Dialog
      key={open.title}
      title={open.title}
      message={open.message}
      confirm={{ label: open.yes, onPress: answer(true) }}
      other={{ label: open.no, onPress: answer(false) }}
      onCancel={answer()}
    />
  );
  return { ask, dialog };
}
