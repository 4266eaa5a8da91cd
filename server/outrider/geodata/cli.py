"""`flask geodata`. Without the server's settings: `flask --app outrider.geodata.cli geodata`."""

from pathlib import Path

import click
from flask import Flask

from outrider.geodata.build import build_region, rebuild_region
from outrider.geodata.errors import GeodataError


@click.group()
def geodata() -> None:
    """Build the map data of a region."""


@geodata.command("build")
@click.argument(
    "extracts",
    metavar="EXTRACT...",
    nargs=-1,
    required=True,
    type=click.Path(exists=True, dir_okay=False, path_type=Path),
)
@click.option(
    "--output",
    "output_directory",
    required=True,
    type=click.Path(file_okay=False, path_type=Path),
    help="Region directory to write. An existing region is replaced only on success.",
)
def build_command(extracts: tuple[Path, ...], output_directory: Path) -> None:
    """Build a region from OpenStreetMap .osm.pbf extracts, which may overlap."""
    try:
        build_region(extracts, output_directory)
    except GeodataError as error:
        raise click.ClickException(str(error)) from error
    click.echo(f"Built {output_directory}")


@geodata.command("rebuild")
@click.argument("directory", type=click.Path(exists=True, file_okay=False, path_type=Path))
def rebuild_command(directory: Path) -> None:
    """Rebuild a region from the extract that it keeps, after an upgrade."""
    try:
        rebuild_region(directory)
    except GeodataError as error:
        raise click.ClickException(str(error)) from error
    click.echo(f"Rebuilt {directory}")


def create_app() -> Flask:
    app = Flask(__name__)
    app.cli.add_command(geodata)
    return app
