class GeodataError(Exception):
    """A region cannot be built or loaded. The message names the file and the cause."""
