import { memo } from "react";
import { View } from "react-native";
import { useCardStyles } from "@/components/layout/Card";
import { SPACE, themed } from "@/theme";
import { BriefReceipt } from "./BriefReceipt";
import { FullReceipt } from "./FullReceipt";
import { useReceipt } from "./useReceipt";

/** The latest booking. `brief` fits it on one line. */
export const Receipt = memo(function Receipt({ brief }: { brief: boolean }) {
  const styles = useStyles();
  const { surface } = useCardStyles();
  const receipt = useReceipt();
  if (!receipt) return null;
  return (
    <View testID="receipt" style={[surface, styles.receipt, receipt.asks && styles.asking]}>
      {brief ? <BriefReceipt receipt={receipt} /> : <FullReceipt receipt={receipt} />}
    </View>
  );
});

const useStyles = themed((colors) => ({
  receipt: {
    marginHorizontal: SPACE.md,
    marginTop: SPACE.sm,
    paddingLeft: 12,
    borderColor: colors.good,
  },
  asking: { borderColor: colors.accent },
}));
