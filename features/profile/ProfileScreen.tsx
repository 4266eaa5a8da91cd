import { router } from "expo-router";
import type { PropsWithChildren, ReactElement } from "react";

import { Card } from "@/components/ui/Card";
import { Entrance } from "@/components/ui/Entrance";
import { IconLine } from "@/components/ui/IconLine";
import { ListRow } from "@/components/ui/ListRow";
import { Notice } from "@/components/ui/Notice";
import { OfflineNotice } from "@/components/ui/OfflineNotice";
import { Screen } from "@/components/ui/Screen";
import { Section } from "@/components/ui/Section";
import { SignOutButton } from "@/features/auth/SignOutButton";
import { MAX_CONTACT_COUNT } from "@/features/contacts/schemas";
import { useContacts } from "@/features/contacts/use-contacts";
import { RIDE_PERMISSIONS } from "@/features/permissions/permission-text";
import { useTripState } from "@/lib/services-context";

import { ExportRow } from "./ExportRow";
import { ProfileHero } from "./ProfileHero";
import { SettingSwitch } from "./SettingSwitch";
import { useRider } from "./use-rider";

export function ProfileScreen(): ReactElement | null {
  const rider = useRider();
  const { data: contacts } = useContacts();
  const missingCount = useTripState(({ permissions }) =>
    permissions ? RIDE_PERMISSIONS.filter((kind) => permissions[kind] !== "granted").length : 0,
  );
  if (!rider) return null;

  const openPermissions = (): void => router.navigate("/profile/permissions");
  return (
    <Screen isTab>
      <OfflineNotice message="You’re offline. Connect to change your settings." />
      <Entrance>
        <ProfileHero rider={rider} />
      </Entrance>
      {missingCount > 0 && (
        <Notice
          icon="shield-alert-outline"
          message="A missing permission limits your protection."
          action={{ label: "Review", onPress: openPermissions }}
        />
      )}
      <RowGroup title="Sharing" index={1}>
        <ListRow
          icon="account-multiple-outline"
          title="Contacts"
          value={contacts && `${contacts.length} of ${MAX_CONTACT_COUNT}`}
          onPress={() => router.navigate("/contacts")}
        />
        <SettingSwitch field="share_default" icon="access-point" title="Share trips by default" />
      </RowGroup>
      <RowGroup title="While riding" index={2}>
        <SettingSwitch field="bend_alerts" icon="sine-wave" title="Bend warnings" />
        <SettingSwitch field="audio_alerts" icon="headset" title="Audio in the intercom" />
        <ListRow
          icon="shield-key-outline"
          title="Permissions"
          value={missingCount > 0 ? `${missingCount} missing` : undefined}
          onPress={openPermissions}
        />
      </RowGroup>
      <RowGroup title="Privacy" index={3}>
        <SettingSwitch
          field="consent_community"
          icon="earth"
          title="Allow publishing my rides"
          detail="Turning it off hides them at once."
        />
        <SettingSwitch
          field="consent_medical"
          icon="medical-bag"
          title="Show medical info to rescue"
          detail="Only after a crash."
        />
        <ExportRow />
      </RowGroup>
      <IconLine variant="footnote" icon="lock-outline" text="Your speed is never recorded." />
      <RowGroup title="Help and account" index={4}>
        <ListRow
          icon="lifebuoy"
          title="Message support"
          onPress={() => router.navigate("/profile/support")}
        />
        <ListRow
          icon="map-outline"
          title="Map and data credits"
          onPress={() => router.navigate("/profile/credits")}
        />
        <ListRow
          icon="trash-can-outline"
          title="Delete account"
          onPress={() => router.navigate("/profile/delete-account")}
        />
      </RowGroup>
      <IconLine variant="footnote" icon="email-outline" text={`Signed in as ${rider.email}`} />
      <SignOutButton />
    </Screen>
  );
}

function RowGroup({
  title,
  index,
  children,
}: PropsWithChildren<{ title: string; index: number }>): ReactElement {
  return (
    <Entrance index={index}>
      <Section title={title}>
        <Card padding="rows">{children}</Card>
      </Section>
    </Entrance>
  );
}
