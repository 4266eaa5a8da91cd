from dataclasses import replace

import pytest

from outrider.errors import ApiError
from outrider.places.sqlite_files import RegionDatabase

DATABASE = RegionDatabase("sample.sqlite", format_version=1, schema="CREATE TABLE items (name);")


def test_created_file_opens(tmp_path):
    with DATABASE.create(tmp_path) as connection:
        connection.execute("INSERT INTO items VALUES ('a')")

    assert DATABASE.open(tmp_path).execute("SELECT name FROM items").fetchall() == [("a",)]


def test_other_format_version_is_refused(tmp_path):
    with replace(DATABASE, format_version=2).create(tmp_path):
        pass

    with pytest.raises(ApiError, match="unavailable"):
        DATABASE.open(tmp_path)


def test_interrupted_build_is_refused(tmp_path):
    with pytest.raises(KeyboardInterrupt), DATABASE.create(tmp_path):
        raise KeyboardInterrupt

    with pytest.raises(ApiError, match="unavailable"):
        DATABASE.open(tmp_path)


def test_missing_file_is_refused(tmp_path):
    with pytest.raises(ApiError, match="unavailable"):
        DATABASE.open(tmp_path)
