import { Receipt } from "../receipt/Receipt";
import { ClockNotice } from "./ClockNotice";

/** `brief` fits it on one line. */
export const HomeNotice = ({ brief }: { brief: boolean }) => (
  <>
    <ClockNotice />
    <Receipt brief={brief} />
  </>
);
