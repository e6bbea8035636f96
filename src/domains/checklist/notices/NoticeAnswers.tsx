import { StyleSheet } from "react-native";
import { Button } from "@/components/controls/Button";
import { Row } from "@/components/layout/Row";
import { SPACE } from "@/theme";
import type { HomeOffer } from "../../shared/homeOffer";

export function NoticeAnswers({ offer, onAnswer }: { offer: HomeOffer; onAnswer?: () => void }) {
  return (
    <Row wrap style={styles.answers}>
      {offer.answers.map(({ onPress, ...answer }) => (
        <Button
          key={answer.label}
          kind="link"
          {...answer}
          onPress={() => {
            onAnswer?.();
            return onPress();
          }}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ answers: { gap: 0, marginLeft: -SPACE.sm } });
