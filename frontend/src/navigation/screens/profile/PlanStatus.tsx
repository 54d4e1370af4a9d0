import { useNavigation } from "@react-navigation/native";
import { planOf } from "@workout-battle/core/rules";
import { type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Badge } from "@/components/Badge";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { Section } from "@/components/Section";
import { Text } from "@/components/Text";
import { count } from "@/format/plural";
import { useUser } from "@/state";
import { RestoreButton } from "@/navigation/screens/paywall/RestoreButton";

export function PlanStatus(): ReactElement {
  const navigation = useNavigation();
  const { isPremium } = useUser();
  const { openBattles, participants } = planOf(isPremium);
  return (
    <Section label="Plan">
      <Card>
        <View style={styles.badgeRow}>
          {isPremium ? (
            <Badge label="Premium" tone="premium" />
          ) : (
            <Badge label="Free" />
          )}
        </View>
        <Text>{`Host ${count(openBattles, "battle")} at a time, with up to ${participants} people.`}</Text>
        {!isPremium && (
          <Button
            label="Upgrade"
            onPress={() => navigation.navigate("Paywall")}
          />
        )}
        <RestoreButton />
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({ badgeRow: { flexDirection: "row" } });
