import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Avatar } from "@/components/ui/Avatar";
import { Card } from "@/components/ui/Card";
import { Checkbox } from "@/components/ui/Checkbox";
import { Text } from "@/components/ui/Text";
import { formatPhoneNumber } from "@/lib/phone-number";
import { sizes, spacing } from "@/lib/theme";

import type { ContactSelection } from "./use-contact-selection";

export function ContactPicker({ selection }: { selection: ContactSelection }): ReactElement {
  return (
    <Card surface="page" padding="rows">
      {selection.contacts.map((contact) => {
        const isSelected = selection.selectedContacts.includes(contact);
        return (
          <Checkbox
            key={contact.id}
            label={contact.name}
            isChecked={isSelected}
            onChange={(isChecked) => selection.setSelected(contact, isChecked)}
            style={styles.row}
          >
            <Avatar name={contact.name} size={44} isMuted={!isSelected} />
            <View style={styles.labels}>
              <Text variant="cardTitle">{contact.name}</Text>
              <Text variant="caption" color="textMuted">
                {formatPhoneNumber(contact.phone_e164)}
              </Text>
            </View>
          </Checkbox>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.ridingTarget, paddingHorizontal: spacing.md, paddingVertical: 6 },
  labels: { flex: 1 },
});
