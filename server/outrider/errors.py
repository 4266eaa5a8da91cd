"""The one error shape, `{code, message, fields?}`."""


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
