import type { ReactElement } from "react";

import { goBack } from "@/components/ui/BackButton";
import { showToast } from "@/components/ui/Toast";

import { ProfileForm } from "./ProfileForm";

function handleSaved(): void {
  showToast("Profile saved");
  goBack();
}

export function EditProfileScreen(): ReactElement {
  return <ProfileForm title="Emergency profile" submitLabel="Save profile" onSaved={handleSaved} />;
}
