import { type ReactNode, useRef } from "react";
import { View, type ViewProps } from "react-native";
import { IconButton } from "@/components/controls/IconButton";
import { Label } from "@/components/Label";
import { Row } from "@/components/layout/Row";
import { RADIUS, SPACE, themed } from "@/theme";
import { BoughtEntry } from "../../shared/forms/BoughtEntry";
import { NEXT_KEY } from "../../shared/forms/nextKey";
import { type Focusable, PriceEntry } from "../../shared/forms/PriceEntry";
import type { PriceField } from "../../shared/forms/priceInput";
import type { PurchaseForm } from "../../shared/forms/purchaseForm";

interface Props extends Pick<ViewProps, "onLayout"> {
  name: string;
  form: PurchaseForm;
  priceField: PriceField;
  onDone: () => unknown;
  onRemove: () => void;
  /** Its remarks. */
  children: ReactNode;
}

/** The line being typed. The keyboard's Next key goes from its quantity to its price, and then on. */
export function OpenLine({ name, form, priceField, onDone, onRemove, onLayout, children }: Props) {
  const styles = useStyles();
  const price = useRef<Focusable>(null);
  return (
    <View testID="past-line" role="group" aria-label={name} style={styles.line} onLayout={onLayout}>
      <Row style={styles.head}>
        <Label type="title" style={styles.name}>
          {name}
        </Label>
        <IconButton
          icon="trash-outline"
          label={`Remove ${name}`}
          color="secondary"
          onPress={onRemove}
        />
        <IconButton icon="checkmark" label="Next line" onPress={onDone} />
      </Row>
      <BoughtEntry
        autoFocus
        form={form}
        {...NEXT_KEY}
        onSubmitEditing={() => price.current?.focus()}
      />
      <PriceEntry ref={price} form={form} first={priceField} onNext={onDone} />
      <View>{children}</View>
    </View>
  );
}

const useStyles = themed((colors) => ({
  line: {
    gap: SPACE.sm,
    paddingHorizontal: 12,
    paddingBottom: 12,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.accent,
  },
  head: { gap: 0, marginRight: -SPACE.sm, marginBottom: -SPACE.sm },
  name: { flex: 1 },
}));
