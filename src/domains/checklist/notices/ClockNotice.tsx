import { useState } from "react";
import { Dialog } from "@/components/overlays/Dialog";
import type { ClockTrouble } from "@/rules/model/calendar";
import { datedAhead, describeRedated } from "@/rules/stock/clock";
import { formatDay } from "@/rules/text/days";
import { counted } from "@/rules/text/wording";
import { actions, usePreview, useShopper } from "@/store";
import type { HomeOffer } from "../../shared/homeOffer";
import { DangerDialog } from "../../shared/sheets/DangerDialog";
import { NoticeCard } from "./NoticeCard";

const FULL_DATE = "d MMM yyyy";
const LOOK = { testID: "clock-notice", icon: "time-outline", tone: "soon" } as const;

const notCounted = () => undefined;

export function ClockNotice({ trouble, brief }: { trouble: ClockTrouble; brief: boolean }) {
  const [asking, setAsking] = useState(false);
  const ask = () => setAsking(true);
  const clock = useShopper((state) => formatDay(state.clockDay, FULL_DATE));
  const latest = useShopper((state) =>
    formatDay(state.household.settings.lastRolloverDate, FULL_DATE)
  );
  const cameBack = trouble === "cameBack";
  // A clock that is years behind has all of history ahead of it, too much to count at every flick.
  const ahead = usePreview(cameBack || asking ? datedAhead : notCounted);
  const records = ahead && describeRedated(ahead);

  // The count keeps a line of its own while the ledgers load, so that its coming moves no row.
  const toRedate = ahead ? `${records ?? "No purchase or count"} to re-date` : "\u00a0";
  const offer: HomeOffer = cameBack
    ? {
        ...LOOK,
        title: "The phone's date jumped ahead",
        detail: `It read ${latest}, and has come back\n${toRedate}`,
        answers: [{ label: "Fix", onPress: ask }],
      }
    : {
        ...LOOK,
        title: "The phone's date looks wrong",
        detail: `It says ${clock}. Until you correct it, what you enter is dated ${latest}.`,
        answers: [{ label: "The phone's date is right", onPress: ask }],
        understated: true,
      };

  function bringBack() {
    setAsking(false);
    return actions.bringDatesBack();
  }
  const Question = cameBack ? Dialog : DangerDialog;
  return (
    <>
      <NoticeCard offer={offer} brief={brief} />
      {asking && ahead && (
        <Question
          title={`Bring later dates back to ${clock}?`}
          message={[
            records
              ? `${records}, recorded on ${counted(ahead.days, "later day")}, will be dated ${clock}, and stock worked out again.`
              : "No purchase or count is dated later, so none will change.",
            cameBack
              ? "You can undo this."
              : "If today is not that day, correct the phone's date instead.",
          ].join(" ")}
          confirm={{ label: "Bring back", onPress: bringBack }}
          onCancel={() => setAsking(false)}
        />
      )}
    </>
  );
}
