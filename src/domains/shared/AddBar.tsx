import { Button } from "@/components/Button";
import { FootBar } from "@/components/FootBar";

export const AddBar = (props: { label: string; testID: string; onPress: () => void }) => (
  <FootBar>
    <Button grow icon="add" {...props} />
  </FootBar>
);
