import { Pill } from "@/components/Pill";
import { type Outlook, type Urgency, urgencyOf } from "@/rules/stock/estimate";
import { describeDaysLeft } from "@/rules/text/wording";
import { useTermDays } from "@/store";
import type { Tone } from "@/theme";

const TONES: Record<Urgency, Tone> = { out: "danger", today: "danger", soon: "soon", fine: "good" };

export const urgencyTone = (outlook: Outlook, termDays: number): Tone =>
  TONES[urgencyOf(outlook, termDays)];

export function UrgencyPill({ outlook }: { outlook: Outlook }) {
  return <Pill label={describeDaysLeft(outlook)} tone={urgencyTone(outlook, useTermDays())} />;
}
