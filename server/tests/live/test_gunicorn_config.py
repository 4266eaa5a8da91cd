def test_server_writes_no_control_socket(start_api, monkeypatch, tmp_path):
    monkeypatch.setenv("XDG_RUNTIME_DIR", str(tmp_path))

    start_api()

    assert list(tmp_path.iterdir()) == []
