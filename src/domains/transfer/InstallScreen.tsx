import { Button } from "@/components/controls/Button";
import { Label } from "@/components/Label";
import { webApp } from "@/services/platform/webApp";
import { actions } from "@/store";
import { useBackupButton } from "../shared/backup/useBackupButton";
import { SheetScreen } from "../shared/sheets/SheetScreen";
import { useLeave } from "../shared/sheets/useLeave";

const IN_SAFARI = {
  risk: "This browser clears a site's data after a week without a visit.",
  steps: [
    "Back up, as the installed app starts empty.",
    "Tap Share, then Add to Home Screen.",
    "Open the app from there, and tap Restore.",
  ],
};

const ELSEWHERE = {
  risk: "A browser may clear a site's data when space runs short.",
  steps: ["Open the browser's menu.", "Choose Install app, or Add to Home screen."],
};

export function InstallScreen() {
  const { leaveOnceSaved } = useLeave();
  const backupButton = useBackupButton();
  const inSafari = webApp.isSafariTab();
  const { risk, steps } = inSafari ? IN_SAFARI : ELSEWHERE;
  const done = () => leaveOnceSaved(actions.markInstallSuggested());
  return (
    <SheetScreen
      title="Install the app"
      footer={
        <>
          {inSafari && <Button grow kind="quiet" {...backupButton} />}
          <Button grow label="Done" testID="sheet-save" onPress={done} />
        </>
      }
    >
      <Label color="secondary">{risk} An installed app keeps it.</Label>
      {steps.map((step, at) => (
        <Label key={step}>
          {at + 1}. {step}
        </Label>
      ))}
    </SheetScreen>
  );
}
