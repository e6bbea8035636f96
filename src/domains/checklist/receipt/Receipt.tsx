import { memo } from "react";
import { StyleSheet } from "react-native";
import { Box } from "@/components/bare/Box";
import { useCardStyles } from "@/components/layout/Card";
import { SPACE } from "@/theme";
import { BriefReceipt } from "./BriefReceipt";
import { FullReceipt } from "./FullReceipt";
import { useReceipt } from "./useReceipt";

/** The latest booking. `brief` fits it on one line. */
export const Receipt = memo(function Receipt({ brief }: { brief: boolean }) {
  const { surface } = useCardStyles();
  const receipt = useReceipt();
  if (!receipt) return null;
  return (
    <Box testID="receipt" style={[surface, styles.receipt]}>
      {brief ? <BriefReceipt receipt={receipt} /> : <FullReceipt receipt={receipt} />}
    </Box>
  );
});

const styles = StyleSheet.create({
  receipt: { marginHorizontal: SPACE.md, marginTop: SPACE.sm, paddingLeft: 12 },
});
