import type { ReactElement } from "react";

import { Entrance } from "@/components/ui/Entrance";
import { Screen } from "@/components/ui/Screen";

import { RIDE_PERMISSIONS } from "./permission-text";
import { PermissionCard } from "./PermissionCard";

export function PermissionsScreen(): ReactElement {
  return (
    <Screen hasBackButton title="Permissions" description="What Outrider needs from this phone.">
      {[...RIDE_PERMISSIONS, "sms" as const].map((kind, index) => (
        <Entrance key={kind} index={index}>
          <PermissionCard kind={kind} />
        </Entrance>
      ))}
    </Screen>
  );
}
