import type { ReactElement } from "react";

import type { IconName } from "@/components/ui/Icon";
import { SwitchRow } from "@/components/ui/SwitchRow";
import { showToast } from "@/components/ui/Toast";
import { getErrorMessage } from "@/lib/api/errors";

import { useRider, useUpdateRider } from "./use-rider";

interface SettingSwitchProps {
  field: "share_default" | "bend_alerts" | "audio_alerts" | "consent_community" | "consent_medical";
  icon: IconName;
  title: string;
  detail?: string;
}

/** Shows the new value at once, and returns to the stored one if the server refuses it. */
export function SettingSwitch({ field, ...rowProps }: SettingSwitchProps): ReactElement {
  const rider = useRider();
  const update = useUpdateRider();
  const values = update.isPending ? update.variables : rider;

  function saveSetting(isOn: boolean): void {
    update.mutate(
      { [field]: isOn },
      { onError: (error) => showToast(`Not saved. ${getErrorMessage(error)}`, "error") },
    );
  }

  return <SwitchRow {...rowProps} isOn={values?.[field] ?? false} onChange={saveSetting} />;
}
