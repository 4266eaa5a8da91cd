import { useMutation } from "@tanstack/react-query";
import { type ReactElement, useState } from "react";

import { Button, type ButtonProps } from "@/components/ui/Button";
import { ConfirmDialog } from "@/components/ui/ConfirmDialog";
import { getErrorMessage } from "@/lib/api/errors";
import { useServices, useTripState } from "@/lib/services-context";

export function SignOutButton({
  variant = "secondary",
  size,
}: Pick<ButtonProps, "variant" | "size">): ReactElement {
  const { session } = useServices();
  const hasUnsentData = useTripState((state) => state.hasUnsentData);
  const [isConfirming, setIsConfirming] = useState(false);
  const signOut = useMutation({ mutationFn: () => session.signOut() });
  return (
    <>
      <Button
        label="Sign out"
        variant={variant}
        size={size}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isOpen={isConfirming}
        title="Sign out?"
        message={
          hasUnsentData
            ? "Part of a trip hasn’t been uploaded yet, and signing out may erase it. Connect to the internet first to keep it."
            : "Your data stays in your account and is removed from this phone. You need to be signed in to ride protected."
        }
        confirmLabel="Yes, sign out"
        cancelLabel="Stay signed in"
        isDestructive={hasUnsentData}
        isLoading={signOut.isPending}
        error={signOut.error && getErrorMessage(signOut.error)}
        onConfirm={() => signOut.mutate()}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
