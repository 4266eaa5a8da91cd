import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";

import { goBack } from "@/components/ui/BackButton";
import { FormField } from "@/components/ui/FormField";
import { FormScreen } from "@/components/ui/FormScreen";
import { IconLine } from "@/components/ui/IconLine";
import { showToast } from "@/components/ui/Toast";
import { getData } from "@/lib/api/client";
import { useServices } from "@/lib/services-context";

import { MAX_SUPPORT_BODY_LENGTH, supportMessageSchema } from "./schemas";
import { useRider } from "./use-rider";

function handleSent(): void {
  showToast("Message sent. We’ll reply by email.");
  goBack();
}

export function SupportScreen(): ReactElement {
  const { api } = useServices();
  const rider = useRider();
  const form = useForm({
    resolver: zodResolver(supportMessageSchema),
    defaultValues: { subject: "", body: "" },
  });
  return (
    <FormScreen
      form={form}
      title="Message support"
      description={rider && `We reply to ${rider.email}.`}
      submitLabel="Send message"
      save={(body) => getData(api.POST("/support-messages", { body }))}
      onSaved={handleSent}
    >
      <FormField
        control={form.control}
        name="subject"
        label="Subject"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus("body")}
      />
      <FormField
        control={form.control}
        name="body"
        label="Message"
        placeholder="What happened, and what did you expect?"
        multiline
        characterLimit={MAX_SUPPORT_BODY_LENGTH}
      />
      <IconLine
        variant="footnote"
        icon="phone-alert-outline"
        text="This isn’t an emergency line. If someone is hurt, call 112."
      />
    </FormScreen>
  );
}
