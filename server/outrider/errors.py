"""The one error shape, `{code, message, fields?}`."""

from typing import Any


class ApiError(Exception):
    """A refusal that any transport can report. `fields` maps a field name to its message."""

    def __init__(
        self, status: int, code: str, message: str, fields: dict[str, str] | None = None
    ) -> None:
        super().__init__(message)
        self.status = status
        self.code = code
        self.message = message
        self.fields = fields

    def to_body(self) -> dict[str, Any]:
        body: dict[str, Any] = {"code": self.code, "message": self.message}
        if self.fields:
            body["fields"] = self.fields
        return body


class NotFoundError(ApiError):
    """The object does not exist or belongs to another rider: the two are indistinguishable."""

    def __init__(self, object_name: str) -> None:
        super().__init__(404, "not_found", f"This {object_name} could not be found.")


class InvalidInputError(ApiError):
    def __init__(self, fields: dict[str, str]) -> None:
        super().__init__(422, "validation_error", "Some details need correcting.", fields)


class UnauthorizedError(ApiError):
    def __init__(self) -> None:
        super().__init__(401, "unauthorized", "Please sign in again.")
