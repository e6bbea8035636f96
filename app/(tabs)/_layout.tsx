import { TabFrame } from "@/domains/shell/TabFrame";
import { RecoveryScreen } from "@/domains/transfer/RecoveryScreen";

export default function TabsLayout() {
  return <TabFrame recovery={<RecoveryScreen />} />;
}
