"""Writes what the app builds on: the OpenAPI document, limits and time zones."""

import json
import secrets
from importlib.resources import files
from pathlib import Path

from nextbay import limits
from nextbay.application import create_app
from nextbay.clock import get_system_time
from nextbay.settings import ApiSettings

REPOSITORY_ROOT = Path(__file__).resolve().parents[2]


def write_json(path: Path, content: object) -> None:
    path.write_text(json.dumps(content, indent=2, ensure_ascii=False) + "\n", encoding="utf-8")


def list_time_zones() -> list[str]:
    """Return each country's current zones, without the legacy names that the API also accepts."""
    lines = files("tzdata").joinpath("zoneinfo/zone.tab").read_text(encoding="utf-8").splitlines()
    return sorted(line.split("\t")[2] for line in lines if not line.startswith("#"))


def export_api() -> None:
    # Building the application opens no connection, so the settings only have to be valid.
    settings = ApiSettings(database_url="postgresql://", jwt_secret=secrets.token_hex())
    document = create_app(settings, get_system_time).openapi()
    write_json(REPOSITORY_ROOT / "server/openapi.json", document)
    constants = {name: value for name, value in vars(limits).items() if name.isupper()}
    write_json(REPOSITORY_ROOT / "mobile/api/limits.json", constants)
    write_json(REPOSITORY_ROOT / "mobile/api/timeZones.json", list_time_zones())


if __name__ == "__main__":
    export_api()
