import { useMutation } from "@tanstack/react-query";
import { Redirect, useLocalSearchParams } from "expo-router";
import { type ReactElement, useState } from "react";

import { Button } from "@/components/ui/Button";
import { FormError } from "@/components/ui/FormError";
import { IconLine } from "@/components/ui/IconLine";
import { Screen } from "@/components/ui/Screen";
import { showToast } from "@/components/ui/Toast";
import { ApiError } from "@/lib/api/errors";
import { useServices } from "@/lib/services-context";

import { CodeInput } from "./CodeInput";
import { CODE_LENGTH } from "./schemas";
import { useCooldown } from "./use-cooldown";

const RESEND_COOLDOWN_S = 30;

function isCodeRejected(error: unknown): boolean {
  return error instanceof ApiError && error.status === 401;
}

export function VerifyScreen(): ReactElement {
  const { email = "" } = useLocalSearchParams<{ email?: string }>();
  const { session } = useServices();
  const [code, setCode] = useState("");
  const cooldown = useCooldown(RESEND_COOLDOWN_S);

  const verification = useMutation({
    mutationFn: (typedCode: string) => session.verifyCode(email, typedCode),
    onError(error) {
      if (isCodeRejected(error)) setCode("");
    },
  });
  const resend = useMutation({
    mutationFn: () => session.requestCode(email),
    onMutate: () => verification.reset(),
    onSuccess() {
      setCode("");
      cooldown.restart();
      showToast("New code sent");
    },
  });

  function changeCode(typedCode: string): void {
    if (typedCode === code || verification.isPending) return;
    setCode(typedCode);
    if (typedCode.length === CODE_LENGTH) verification.mutate(typedCode);
    else verification.reset();
  }

  if (!email) return <Redirect href="/welcome" />;
  return (
    <Screen
      hasBackButton
      title="Check your email"
      description={`We sent a 6-digit code to ${email}.`}
      footer={
        <Button
          label="Sign in"
          isDisabled={code.length < CODE_LENGTH}
          isLoading={verification.isPending}
          onPress={() => verification.mutate(code)}
        />
      }
    >
      <CodeInput code={code} isInvalid={isCodeRejected(verification.error)} onChange={changeCode} />
      <FormError error={verification.error ?? resend.error} />
      <IconLine
        variant="footnote"
        icon="clock-outline"
        text="The code works for 10 minutes. Nothing yet? Look in your spam folder."
      />
      <Button
        label={
          cooldown.remainingS > 0
            ? `Send a new code in ${cooldown.remainingS} s`
            : "Send a new code"
        }
        variant="tinted"
        size="compact"
        isDisabled={cooldown.remainingS > 0}
        isLoading={resend.isPending}
        onPress={() => resend.mutate()}
      />
    </Screen>
  );
}
