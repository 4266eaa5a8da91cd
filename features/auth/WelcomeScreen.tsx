import { zodResolver } from "@hookform/resolvers/zod";
import { useMutation } from "@tanstack/react-query";
import { router } from "expo-router";
import { type ReactElement, useRef } from "react";
import { useForm } from "react-hook-form";
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/Button";
import { FocusedStatusBar } from "@/components/ui/FocusedStatusBar";
import { FormError } from "@/components/ui/FormError";
import { FormField } from "@/components/ui/FormField";
import { Notice } from "@/components/ui/Notice";
import { Text } from "@/components/ui/Text";
import { useScreenPadding } from "@/components/ui/use-screen-padding";
import { setFieldErrors } from "@/lib/forms";
import { useServices, useSessionState, useTripState } from "@/lib/services-context";
import { colors, radii, spacing } from "@/lib/theme";

import { signInSchema } from "./schemas";
import { WelcomeHero } from "./WelcomeHero";

export function WelcomeScreen(): ReactElement {
  const { session } = useServices();
  const isExpired = useSessionState((state) => state.isExpired);
  const isRiding = useTripState((state) => state.trip !== null);
  const padding = useScreenPadding();
  const scrollRef = useRef<ScrollView>(null);
  const form = useForm({ resolver: zodResolver(signInSchema), defaultValues: { email: "" } });
  const request = useMutation({
    mutationFn: (email: string) => session.requestCode(email),
    onSuccess: (_, email) => router.navigate({ pathname: "/verify", params: { email } }),
    onError: (error) => setFieldErrors(form, error),
  });
  const submit = form.handleSubmit(({ email }) => {
    if (!request.isPending) request.mutate(email);
  });

  // The form is at the end, so this keeps its field and button above the keyboard.
  const scrollToForm = (): void => scrollRef.current?.scrollToEnd();

  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.screen, { paddingTop: padding.top }]}>
      <FocusedStatusBar style="light" />
      <ScrollView
        ref={scrollRef}
        bounces={false}
        keyboardShouldPersistTaps="handled"
        onLayout={scrollToForm}
        onContentSizeChange={scrollToForm}
        contentContainerStyle={styles.content}
      >
        <WelcomeHero />
        <View style={[styles.panel, { paddingBottom: padding.bottom + spacing.sm }]}>
          <Text role="heading" variant="sheetTitle">
            Sign in
          </Text>
          {isExpired && (
            <Notice
              tone="blue"
              icon="clock-outline"
              message={
                isRiding
                  ? "Your ride is still running. Sign in to restore rescue."
                  : "Your session has ended. Sign in again to carry on."
              }
            />
          )}
          <FormField
            control={form.control}
            name="email"
            label="Email"
            icon="email-outline"
            placeholder="name@example.com"
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="send"
            onSubmitEditing={() => submit()}
          />
          <FormError error={request.error} />
          <Button
            label={request.isError ? "Try again" : "Send my code"}
            isLoading={request.isPending}
            onPress={submit}
          />
          {!isExpired && !request.isError && (
            <Text variant="caption" color="textMuted">
              We email you a 6-digit code. No password needed.
            </Text>
          )}
        </View>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.navy },
  content: { flexGrow: 1 },
  panel: {
    gap: 14,
    padding: spacing.xxl,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
  },
});
