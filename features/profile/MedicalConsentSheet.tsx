import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/Button";
import { IconLine } from "@/components/ui/IconLine";
import { Sheet } from "@/components/ui/Sheet";
import { spacing } from "@/lib/theme";

interface MedicalConsentSheetProps {
  isOpen: boolean;
  onAnswer: (hasConsented: boolean) => void;
  onClose: () => void;
}

export function MedicalConsentSheet({
  isOpen,
  onAnswer,
  onClose,
}: MedicalConsentSheetProps): ReactElement {
  return (
    <Sheet
      isOpen={isOpen}
      kicker="Your medical information"
      title="Show it to the rescue desk if you crash?"
      onClose={onClose}
    >
      <IconLine
        icon="ambulance"
        text="Operators see it only during an alert, and for 24 hours after sending rescue"
      />
      <IconLine icon="lock-outline" text="Your contacts and other riders never do" />
      <View style={styles.answers}>
        <Button label="Yes, show it" onPress={() => onAnswer(true)} />
        <Button label="No, keep it private" variant="secondary" onPress={() => onAnswer(false)} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  answers: { gap: spacing.sm },
});
