import { useMutation, type UseMutationResult } from "@tanstack/react-query";

import { getErrorMessage } from "@/lib/api/errors";

import { showToast } from "./Toast";

/** Runs an action of the phone, online or not. A failure is a toast, which outlasts the screen. */
export function useAction<Input = void>(
  action: (input: Input) => Promise<unknown>,
): UseMutationResult<unknown, Error, Input> {
  return useMutation({
    mutationFn: (input: Input) => action(input),
    networkMode: "always",
    onError: (error) => showToast(getErrorMessage(error), "error"),
  });
}
