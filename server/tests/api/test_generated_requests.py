"""Schemathesis sends requests generated from openapi.json to gunicorn, with a fixed seed."""

import os

import pytest
import schemathesis
from hypothesis import HealthCheck, given
from hypothesis import settings as hypothesis_settings
from hypothesis import strategies as st
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import response_schema_conformance

from tests.factories import create_auth_headers
from tests.openapi import OPERATIONS, SPEC
from tests.populated_account import create_populated_account

EXAMPLE_COUNT = int(os.environ.get("SCHEMATHESIS_EXAMPLE_COUNT", "10"))


def fuzz_operation(operation, url, account):
    headers = create_auth_headers(account.rider)
    cases = st.one_of(
        operation.as_strategy(generation_mode=mode) for mode in schemathesis.GenerationMode
    )

    @hypothesis_settings(max_examples=EXAMPLE_COUNT, suppress_health_check=list(HealthCheck))
    @given(cases, st.booleans())
    def check_case(case, uses_random_ids):
        if not uses_random_ids:
            replace_ids(case.path_parameters, account.ids)
            replace_ids(case.body, account.ids)
        case.call_and_validate(
            base_url=url, headers=headers, checks=[not_a_server_error, response_schema_conformance]
        )

    check_case()


def replace_ids(values, ids):
    """Point a request at existing objects: with random ids, it would stop at a 404."""
    if isinstance(values, dict):
        values.update({name: ids[name] for name in values.keys() & ids.keys()})


@pytest.mark.usefixtures("region_directory")
def test_no_generated_request_causes_a_server_error(start_api, subtests):
    url = start_api()
    account = create_populated_account()
    schema = schemathesis.openapi.from_dict(SPEC)
    deletions = sorted(name for name in OPERATIONS if name.startswith("DELETE"))

    # Deletions run last, and that of the account last of all.
    for name in sorted(OPERATIONS, key=lambda name: (name in deletions, name == "DELETE /me")):
        method, path = name.split()
        with subtests.test(name):
            fuzz_operation(schema[path][method], url, account)
