from outrider.tiles.cache import TileCache


def test_tile_is_shared_through_the_directory(tmp_path):
    TileCache(tmp_path, max_bytes=100).add_tile("a", b"png")

    assert TileCache(tmp_path, max_bytes=100).get_tile("a") == b"png"


def test_oldest_tiles_are_evicted_at_the_size_limit(tmp_path):
    cache = TileCache(tmp_path, max_bytes=100)

    for key in "abcd":
        cache.add_tile(key, bytes(40))

    assert [key for key in "abcd" if cache.get_tile(key)] == ["c", "d"]


def test_tile_added_twice_counts_once(tmp_path):
    cache = TileCache(tmp_path, max_bytes=100)

    for key in "abb":
        cache.add_tile(key, bytes(40))

    assert cache.get_tile("a") == bytes(40)


def test_unusable_directory_is_a_miss(tmp_path):
    (tmp_path / "file").touch()
    cache = TileCache(tmp_path / "file" / "tiles", max_bytes=100)

    cache.add_tile("a", b"png")

    assert cache.get_tile("a") is None
