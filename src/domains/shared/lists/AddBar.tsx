import { Button } from "@/components/controls/Button";
import { FootBar } from "@/components/layout/FootBar";

export const AddBar = (props: { label: string; testID: string; onPress: () => void }) => (
  <FootBar>
    <Button grow icon="add" {...props} />
  </FootBar>
);
