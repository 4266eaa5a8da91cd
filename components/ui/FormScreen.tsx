import { useMutation } from "@tanstack/react-query";
import {
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
  useEffect,
  useEffectEvent,
} from "react";
import { type FieldValues, type UseFormReturn, useFormState } from "react-hook-form";

import { setFieldErrors } from "@/lib/forms";

import { Button } from "./Button";
import { FormError } from "./FormError";
import { Screen } from "./Screen";
import { UnsavedChangesGuard } from "./UnsavedChangesGuard";

interface FormScreenProps<Values extends FieldValues, Output, Result> extends PropsWithChildren {
  form: UseFormReturn<Values, unknown, Output>;
  title: string;
  description?: string;
  topBar?: ReactNode;
  submitLabel: string;
  save: (values: Output) => Promise<Result>;
  /** Not called when the rider has already left the screen. */
  onSaved: (result: Result) => void;
  /** Lets the screen close without a question about unsaved input. */
  isClosing?: boolean;
}

/** A form with a pinned submit button. Its input survives a failure and an accidental "Back". */
export function FormScreen<Values extends FieldValues, Output, Result>({
  form,
  submitLabel,
  save,
  onSaved,
  isClosing = false,
  children,
  ...screenProps
}: FormScreenProps<Values, Output, Result>): ReactElement {
  const { isDirty } = useFormState({ control: form.control });
  const submission = useMutation({
    mutationFn: (values: Output) => save(values),
    onError: (error) => setFieldErrors(form, error),
  });
  const notifySaved = useEffectEvent(onSaved);

  // An effect, so that the guard is already lifted when `onSaved` navigates.
  useEffect(() => {
    if (submission.isSuccess) notifySaved(submission.data);
  }, [submission.isSuccess, submission.data]);

  const submit = form.handleSubmit((values) => submission.mutate(values));
  return (
    <Screen
      hasBackButton
      {...screenProps}
      footer={
        <>
          <FormError error={submission.error} />
          <Button
            label={submitLabel}
            isLoading={submission.isPending || submission.isSuccess}
            onPress={submit}
          />
        </>
      }
    >
      {children}
      <UnsavedChangesGuard hasChanges={isDirty && !submission.isSuccess && !isClosing} />
    </Screen>
  );
}
