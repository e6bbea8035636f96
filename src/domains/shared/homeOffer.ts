import type { IconName } from "@/components/Icon";
import type { Tone } from "@/theme";

/** What a notice on Home says, and the ways to answer it. */
export interface HomeOffer {
  testID: string;
  icon: IconName;
  tone?: Tone;
  /** Short enough for one line, which is all that shows where height is short. */
  title: string;
  detail: string;
  /** The first is the likeliest. */
  answers: readonly { label: string; testID?: string; onPress: () => unknown }[];
  /** No answer is likely to be right, so none is put forward. */
  understated?: boolean;
  dismiss?: () => unknown;
}
