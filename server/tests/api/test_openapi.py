import json
import re

from outrider.database import Base
from tests.openapi import SPEC

SCHEMAS = SPEC["components"]["schemas"]


def list_references(node):
    return set(re.findall(r'"#/components/schemas/([^"]+)"', json.dumps(node)))


def list_operation_references(part):
    operations = [operation for item in SPEC["paths"].values() for operation in item.values()]
    return list_references([operation.get(part) for operation in operations])


def test_committed_document_is_current(client):
    assert client.get("/openapi.json").json == SPEC, "Run `npm run generate:api`"


def test_every_reference_resolves():
    assert list_references(SPEC) <= SCHEMAS.keys()


def test_live_event_payloads_are_included():
    assert {"TripPositionEvent", "IncidentCreateEvent", "IncidentPositionEvent"} <= SCHEMAS.keys()


def test_every_request_body_rejects_unknown_fields():
    names = list_operation_references("requestBody")

    assert {SCHEMAS[name].get("additionalProperties") for name in names} == {False}


def test_every_response_field_is_required():
    names = list_operation_references("responses") - {"Error"}

    assert not [n for n in names if SCHEMAS[n]["properties"].keys() != {*SCHEMAS[n]["required"]}]


def test_docs_page_that_loads_from_a_cdn_is_off(client):
    assert client.get("/docs").status_code == 404


def test_no_payload_or_column_holds_speed(app):
    names = [name for schema in SCHEMAS.values() for name in schema.get("properties", {})]
    names += re.findall(r'"name": "([^"]+)"', json.dumps(SPEC["paths"]))
    names += [column.name for table in Base.metadata.sorted_tables for column in table.columns]

    assert not [name for name in names if re.search("speed|velocity|kmh|kph|mph|mps", name)]


def test_only_the_export_returns_timed_points():
    timed_schemas = {
        name for name, schema in SCHEMAS.items() if "t" in schema.get("properties", {})
    }
    responses = list_operation_references("responses") - {"RiderExport"}
    nested_responses = list_references([SCHEMAS[name] for name in responses])

    assert timed_schemas.isdisjoint(responses | nested_responses)
