import { Callout } from "@/components/layout/Callout";

const SHOWN = 10;

export function Warnings({ warnings }: { warnings: readonly string[] }) {
  if (warnings.length === 0) return null;
  const more = warnings.length > SHOWN ? [`And ${warnings.length - SHOWN} more.`] : [];
  return (
    <Callout
      tone="soon"
      icon="warning-outline"
      testID="warnings"
      text={[...warnings.slice(0, SHOWN), ...more].join("\n")}
    />
  );
}
