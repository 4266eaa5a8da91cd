import threading

import gevent
import pytest

from outrider.app import create_app
from outrider.geodata.bundled import get_default_directory
from outrider.geodata.region import find_region, get_region, get_region_error
from outrider.geodata.thread_pool import run_in_thread


def test_a_region_knows_where_it_has_roads(app, region_directory):
    assert get_region().has_road_near(43.7384, 7.4246)
    assert not get_region().has_road_near(48.8566, 2.3522)


def test_a_missing_region_is_reported_without_stopping_the_app(app):
    assert find_region() is None
    assert "has no region.json" in get_region_error()


def test_the_bundled_region_is_built_when_geodata_dir_is_unset(settings, tmp_path, monkeypatch):
    monkeypatch.setenv("XDG_CACHE_HOME", str(tmp_path))

    with create_app(settings.model_copy(update={"geodata_dir": None})).app_context():
        assert get_region().directory == get_default_directory()
        assert get_region().has_road_near(43.7384, 7.4246)


def test_an_unwritable_cache_disables_only_the_maps(settings, tmp_path, monkeypatch):
    (tmp_path / "file").touch()
    monkeypatch.setenv("XDG_CACHE_HOME", str(tmp_path / "file"))

    with create_app(settings.model_copy(update={"geodata_dir": None})).app_context():
        assert "Not a directory" in get_region_error()


def test_the_event_loop_runs_while_a_pool_thread_works():
    event = threading.Event()
    gevent.spawn(event.set)

    assert run_in_thread(lambda: event.wait(timeout=10))


def test_an_exception_in_a_pool_thread_reaches_the_caller_silently(capfd):
    with pytest.raises(ZeroDivisionError):
        run_in_thread(lambda: 1 / 0)

    assert capfd.readouterr().err == ""
