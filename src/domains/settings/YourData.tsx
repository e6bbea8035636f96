import { useEffect, useState } from "react";
import { Button } from "@/components/controls/Button";
import { Card } from "@/components/layout/Card";
import { Label } from "@/components/Label";
import { MenuRow } from "@/components/controls/MenuRow";
import { Row } from "@/components/layout/Row";
import { webApp } from "@/services/platform/webApp";
import { useBackupButton } from "../shared/backup/useBackupButton";
import { useLastBackup } from "../shared/backup/useLastBackup";
import { goTo } from "../shared/navigation";

export function YourData() {
  const lastBackup = useLastBackup();
  const backupButton = useBackupButton();
  const [needsInstalling, setNeedsInstalling] = useState(false);
  useEffect(() => void webApp.needsInstalling().then(setNeedsInstalling), []);
  return (
    <Card>
      <Label color="secondary">
        Everything is stored on this device only. Move it to a new phone with Backup and Restore in
        the action menu.
      </Label>
      <Row wrap justify="space-between">
        <Label type="strong">{lastBackup}</Label>
        <Button kind="quiet" {...backupButton} />
      </Row>
      {needsInstalling && (
        <MenuRow
          icon="phone-portrait-outline"
          label="Install the app"
          hint="Until then, this browser may clear your data"
          testID="install-open"
          onPress={goTo.install}
        />
      )}
    </Card>
  );
}
