import json

from dev.settings import SERVER_DIRECTORY

SPEC = json.loads((SERVER_DIRECTORY / "openapi.json").read_text(encoding="utf-8"))
# Keyed by "METHOD /path".
OPERATIONS = {
    f"{method.upper()} {path}": operation
    for path, path_item in SPEC["paths"].items()
    for method, operation in path_item.items()
}
