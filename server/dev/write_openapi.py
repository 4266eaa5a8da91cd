"""Writes server/openapi.json. It needs no database, Redis or region."""

import json
import logging
from pathlib import Path

from dev.settings import SERVER_DIRECTORY, create_dev_settings
from outrider.app import create_app


def write_openapi() -> None:
    logging.disable(logging.ERROR)  # The missing region is intended.
    app = create_app(create_dev_settings(geodata_dir=Path("/nonexistent")))
    text = json.dumps(app.spec, indent=2, ensure_ascii=False)
    (SERVER_DIRECTORY / "openapi.json").write_text(text + "\n", encoding="utf-8")


if __name__ == "__main__":
    write_openapi()
