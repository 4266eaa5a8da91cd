import { router } from "expo-router";
import type { ReactElement } from "react";

import { ProfileForm } from "@/features/profile/ProfileForm";

import { StepProgress } from "./StepProgress";

export function ProfileStepScreen(): ReactElement {
  return (
    <ProfileForm
      topBar={<StepProgress step={2} />}
      title="Who are we looking after?"
      submitLabel="Continue"
      onSaved={() => router.replace("/onboarding/contacts")}
    />
  );
}
