import { Icon } from "../Icon";

/** Only the picture. The row around it takes the tap and has the role. */
export const TickBox = ({ ticked }: { ticked: boolean }) => (
  <Icon
    name={ticked ? "checkbox" : "square-outline"}
    color={ticked ? "accent" : "secondary"}
    size={26}
  />
);
