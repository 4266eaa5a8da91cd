"""region.json: what built a region directory, and which files it holds."""

from pathlib import Path

from pydantic import BaseModel, ValidationError

from outrider.geodata.engine import get_engine_version
from outrider.geodata.errors import GeodataError

FILE_NAME = "region.json"
FORMAT_VERSION = 1


class ManifestVersion(BaseModel):
    format_version: int


class Manifest(ManifestVersion):
    engine_version: str
    # By relative path. A memory-mapped file that was cut short would crash the process.
    file_sizes: dict[str, int]


def write_manifest(directory: Path) -> None:
    paths = sorted(path for path in directory.rglob("*") if path.is_file())
    manifest = Manifest(
        format_version=FORMAT_VERSION,
        engine_version=get_engine_version(),
        file_sizes={path.relative_to(directory).as_posix(): path.stat().st_size for path in paths},
    )
    (directory / FILE_NAME).write_text(manifest.model_dump_json(indent=2))


def has_manifest(directory: Path) -> bool:
    return (directory / FILE_NAME).is_file()


def validate_region(directory: Path) -> None:
    """Raise GeodataError unless `directory` is a complete region that this version can read."""
    if not has_manifest(directory):
        raise GeodataError(f"{directory} has no {FILE_NAME}; run `flask geodata build`")
    if problem := _find_problem(directory):
        raise GeodataError(f"{directory}: {problem}; run `flask geodata rebuild {directory}`")


def _find_problem(directory: Path) -> str | None:
    content = (directory / FILE_NAME).read_bytes()
    try:
        format_version = ManifestVersion.model_validate_json(content).format_version
        if format_version != FORMAT_VERSION:
            return f"format version is {format_version}, expected {FORMAT_VERSION}"
        manifest = Manifest.model_validate_json(content)
    except ValidationError:
        return f"{FILE_NAME} is malformed"
    if manifest.engine_version != get_engine_version():
        return f"built with {manifest.engine_version}, expected {get_engine_version()}"
    for name, size in manifest.file_sizes.items():
        path = directory / name
        if not path.is_file() or path.stat().st_size != size:
            return f"{name} is missing or does not have its recorded size of {size} bytes"
    return None
