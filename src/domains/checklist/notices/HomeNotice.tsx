import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { clockTrouble } from "@/rules/model/calendar";
import { useShopper } from "@/store";
import { latestReceipt } from "@/store/selectors";
import { useBackupReminder } from "../../shared/backup/useBackupReminder";
import { useInstallSuggestion } from "../../shared/backup/useInstallSuggestion";
import { Receipt } from "../receipt/Receipt";
import { ClockNotice } from "./ClockNotice";
import { NoticeCard } from "./NoticeCard";
import { useJustChanged } from "./useJustChanged";
import { useLapseQuestion } from "./useLapseQuestion";
import { useOfferOfVisit } from "./useOfferOfVisit";

/** The one notice that matters most. `brief` fits it on one line. */
export const HomeNotice = memo(function HomeNotice({ brief }: { brief: boolean }) {
  const trouble = useShopper((state) => clockTrouble(state.household.settings, state.clockDay));
  const receipt = useShopper(latestReceipt);
  const offer = useOfferOfVisit([useLapseQuestion(), useInstallSuggestion(), useBackupReminder()]);
  // A receipt can take purchases back, and it can arrive unasked: at midnight, or after the clock's notice.
  const arriving = useJustChanged(
    trouble ?? (receipt?.bookedBy === "rollover" && receipt.bookedOn)
  );

  if (trouble) return <ClockNotice trouble={trouble} brief={brief} />;
  if (!receipt) return offer && <NoticeCard offer={offer} brief={brief} />;
  return (
    <View style={arriving && styles.untouchable}>
      <Receipt brief={brief} />
    </View>
  );
});

const styles = StyleSheet.create({ untouchable: { pointerEvents: "none" } });
