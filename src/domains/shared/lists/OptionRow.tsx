import type { ReactNode } from "react";
import { Captioned } from "@/components/layout/Captioned";
import { Icon, type IconName } from "@/components/Icon";
import { Label } from "@/components/Label";
import { Touchable, type TouchableProps } from "@/components/controls/Touchable";
import { SPACE, themed } from "@/theme";

interface Props extends Omit<TouchableProps, "children"> {
  picture?: ReactNode;
  name: string;
  meta?: string;
  icon?: IconName;
}

export function OptionRow({ picture, name, meta, icon, ...rest }: Props) {
  const styles = useStyles();
  return (
    <Touchable testID="option-row" style={styles.row} {...rest}>
      {picture}
      <Captioned caption={meta}>
        <Label type="title">{name}</Label>
      </Captioned>
      {icon && <Icon name={icon} color="accent" />}
    </Touchable>
  );
}

const useStyles = themed((colors) => ({
  row: {
    minHeight: 52,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.sm,
    paddingVertical: 6,
    borderBottomWidth: 1,
    borderBottomColor: colors.line,
  },
}));
