import { ScrollView } from "react-native";
import { Card } from "@/components/layout/Card";
import { MenuRow } from "@/components/controls/MenuRow";
import { SectionHeading } from "@/components/layout/SectionHeading";
import { useShopper } from "@/store";
import { goTo } from "../shared/navigation";
import { PAGE_PADDING, TabPage } from "../shared/lists/TabPage";
import { type ParameterName, PARAMETERS } from "./parameters";
import { YourData } from "./YourData";

const GROUPS: Record<string, ParameterName[]> = {
  Shopping: ["termDays", "currency"],
  Places: ["nearbyMeters", "zoom"],
};

export function SystemScreen() {
  const settings = useShopper((state) => state.household.settings);
  return (
    <TabPage>
      <ScrollView contentContainerStyle={PAGE_PADDING}>
        {Object.entries(GROUPS).flatMap(([heading, names]) => [
          <SectionHeading key={heading}>{heading}</SectionHeading>,
          <Card key={`${heading} rows`}>
            {names.map((name) => {
              const { icon, label, purpose, show } = PARAMETERS[name];
              return (
                <MenuRow
                  key={name}
                  testID={`setting-${name}`}
                  icon={icon}
                  label={label}
                  hint={purpose}
                  value={show(settings)}
                  onPress={() => goTo.settingForm(name)}
                />
              );
            })}
          </Card>,
        ])}
        <SectionHeading>Your data</SectionHeading>
        <YourData />
      </ScrollView>
    </TabPage>
  );
}
