"""Completes the OpenAPI document that APIFlask generates."""

import json
import re
from typing import Any

from apiflask import APIFlask

from outrider.live.schemas import EVENT_SCHEMAS
from outrider.schemas import ErrorSchema

type Spec = dict[str, Any]

REFERENCE_PREFIX = "#/components/schemas/"
# APIFlask registers the error schema under both of these names.
ERROR_SCHEMA_NAMES = ("HTTPError", "ValidationError")


def init_openapi(app: APIFlask) -> None:
    error_schema = ErrorSchema.model_json_schema()
    app.config.update(
        AUTO_SERVERS=False, HTTP_ERROR_SCHEMA=error_schema, VALIDATION_ERROR_SCHEMA=error_schema
    )
    app.spec_processor(process_spec)


def process_spec(spec: Any) -> Spec:  # noqa: ANN401
    add_event_schemas(spec)
    mark_uuid_parameters(spec)
    return rename_schemas(spec)


def add_event_schemas(spec: Spec) -> None:
    for model in EVENT_SCHEMAS:
        schema = model.model_json_schema(ref_template=REFERENCE_PREFIX + "{model}")
        spec["components"]["schemas"].update(schema.pop("$defs", {}), **{model.__name__: schema})


def mark_uuid_parameters(spec: Spec) -> None:
    for path_item in spec["paths"].values():
        for operation in path_item.values():
            for parameter in operation["parameters"]:
                if parameter["in"] == "path" and parameter["name"].endswith("_id"):
                    parameter["schema"]["format"] = "uuid"


def rename_schemas(spec: Spec) -> Spec:
    """Give each model one name: APIFlask repeats a nested model as `Parent.Child` per parent."""
    renamed: Spec = json.loads(
        re.sub(
            f'(?<={REFERENCE_PREFIX})[^"]+',
            lambda match: get_public_name(match[0]),
            json.dumps(spec),
        )
    )
    schemas: Spec = {}
    for name, schema in renamed["components"]["schemas"].items():
        public_name = schema["title"] = get_public_name(name)
        if schemas.setdefault(public_name, schema) != schema:
            raise ValueError(f"Two different schemas are named {public_name}")
    renamed["components"]["schemas"] = dict(sorted(schemas.items()))
    return renamed


def get_public_name(name: str) -> str:
    if name in ERROR_SCHEMA_NAMES:
        return "Error"
    return name.rpartition(".")[2].removesuffix("Schema")
