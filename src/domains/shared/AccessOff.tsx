import { Button } from "@/components/controls/Button";
import { Callout } from "@/components/layout/Callout";
import { openAppSettings } from "@/services/platform/appSettings";

interface Props {
  /** Completes "Access to …". */
  to: string;
  /** The shopper has gone to turn it on, so the message may no longer be true. */
  onFollowed: () => void;
}

/** Says that a permission is off, and leads to where it is turned on. */
export function AccessOff({ to, onFollowed }: Props) {
  const text = `Access to ${to} is turned off for this app.`;
  function follow() {
    onFollowed();
    return openAppSettings?.();
  }
  return (
    <Callout
      tone="soon"
      icon="lock-closed-outline"
      testID="access-off"
      text={openAppSettings ? text : `${text} Give permission in the browser's site settings.`}
    >
      {openAppSettings && <Button kind="link" label="Open settings" onPress={follow} />}
    </Callout>
  );
}
