import { StyleSheet, View } from "react-native";
import { Button } from "@/components/controls/Button";
import { SearchField } from "@/components/controls/SearchField";
import { Label } from "@/components/Label";
import { EmptyState } from "@/components/layout/EmptyState";
import { SPACE } from "@/theme";
import { PageList } from "../../../shared/lists/PageList";
import { Toolbar } from "../../../shared/lists/Toolbar";
import { SheetScreen } from "../../../shared/sheets/SheetScreen";
import { ItemOfferRow } from "./ItemOfferRow";
import { KEEP_FOCUS } from "./keepFocus";
import { NewOfferRow } from "./NewOfferRow";
import type { Offer } from "./offers";
import { useOffers } from "./useOffers";
import { WholeLists } from "./WholeLists";

/** Stays open, so that several items can be added in a row. */
export function AddToCheckSheet() {
  const { query, search, offers, created, showsOldSearch, take, takeFirst } = useOffers();

  function renderOffer({ item: offer }: { item: Offer }) {
    const onPress = () => take(offer);
    if (offer.kind === "item") return <ItemOfferRow itemId={offer.key} onPress={onPress} />;
    if (offer.kind === "new") {
      return created?.active === offer.track ? (
        <ItemOfferRow itemId={created.id} onPress={onPress} />
      ) : (
        <NewOfferRow offer={offer} spent={created !== undefined} onPress={onPress} />
      );
    }
    return (
      <Label type="label" color="secondary" role="heading" aria-level={2} style={styles.heading}>
        {offer.key}
      </Label>
    );
  }

  return (
    <SheetScreen tall title="Add to the check">
      <Toolbar>
        <SearchField
          autoFocus
          label="Find or add"
          testID="picker-search"
          value={query}
          onChangeText={search}
          autoCapitalize="sentences"
          enterKeyHint="next"
          blurOnSubmit={false}
          onSubmitEditing={takeFirst}
        />
      </Toolbar>
      <View style={styles.list} {...KEEP_FOCUS}>
        <PageList
          topKey={offers}
          data={offers}
          keyExtractor={({ kind, key }) => `${kind} ${key}`}
          getItemType={({ kind }) => kind}
          renderItem={renderOffer}
          ListHeaderComponent={query.trim() === "" && !showsOldSearch ? WholeLists : null}
          ListEmptyComponent={
            <EmptyState
              inSheet
              icon="cube-outline"
              title="No items yet"
              hint="Type a name to add it."
            />
          }
          ListFooterComponent={
            showsOldSearch ? (
              <Button kind="link" label="Show all items" onPress={() => search("")} />
            ) : null
          }
        />
      </View>
    </SheetScreen>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  heading: { paddingTop: SPACE.md, paddingBottom: SPACE.xs },
});
