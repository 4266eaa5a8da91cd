from typing import Any

from flask.json.provider import DefaultJSONProvider


class JsonProvider(DefaultJSONProvider):
    sort_keys = False

    def loads(self, s: str | bytes, **kwargs: Any) -> Any:  # noqa: ANN401
        """Raise ValueError for deep nesting too, so that Flask answers 400 and not 500."""
        try:
            return super().loads(s, **kwargs)
        except RecursionError:
            raise ValueError("JSON nesting exceeds the recursion limit") from None
