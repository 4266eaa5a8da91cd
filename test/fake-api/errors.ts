import { ApiError } from "@/lib/api/errors";

export function createError(status: number, code: string, message: string) {
  return new ApiError(status, { code, message });
}

export function createValidationError(fields: Record<string, string>) {
  const message = "Some details need correcting.";
  return new ApiError(422, { code: "validation_error", message, fields });
}

export function createNotFoundError(objectName: string) {
  return createError(404, "not_found", `This ${objectName} could not be found.`);
}
