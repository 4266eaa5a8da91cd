import os

import pytest

from dev.settings import build_environment, create_dev_settings
from outrider.config import Settings, load_settings

REQUIRED_VARIABLES = {
    "DATABASE_URL": "postgres://outrider:password@db.example.com/outrider",
    "REDIS_URL": "redis://redis.example.com",
    "SECRET_KEY": "s" * 32,
    "PUBLIC_URL": "https://outrider.example.com/",
    "MAIL_SERVER": "smtp.example.com",
    "MAIL_DEFAULT_SENDER": "no-reply@example.com",
}


@pytest.fixture(autouse=True)
def set_environment(monkeypatch):
    for name in Settings.model_fields:
        monkeypatch.delenv(name.upper(), raising=False)
    for name, value in REQUIRED_VARIABLES.items():
        monkeypatch.setenv(name, value)


@pytest.mark.parametrize("name", REQUIRED_VARIABLES)
def test_missing_variable_is_named(monkeypatch, name):
    monkeypatch.delenv(name)

    with pytest.raises(SystemExit, match=name):
        load_settings()


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("SECRET_KEY", "hunter2"),
        ("DATABASE_URL", "mysql://hunter2"),
        ("PUBLIC_URL", "hunter2.example.com"),
        ("RATE_LIMIT_EXPORTS", "often"),
        ("EXTRA_ORIGINS", "hunter2"),
    ],
)
def test_invalid_variable_is_named_without_revealing_a_secret(monkeypatch, name, value):
    monkeypatch.setenv(name, value)

    with pytest.raises(SystemExit, match=name) as exit_info:
        load_settings()
    assert "hunter2" not in str(exit_info.value)


def test_database_url_selects_psycopg():
    assert load_settings().database_url.startswith("postgresql+psycopg://outrider:password@")


def test_public_url_loses_its_trailing_slash():
    assert load_settings().public_url == "https://outrider.example.com"


def test_child_process_environment_reproduces_the_settings(monkeypatch):
    settings = create_dev_settings(extra_origins=["http://localhost:8081"])
    monkeypatch.setattr(os, "environ", build_environment(settings))

    assert load_settings() == settings
