"""Writes the API contract that the app builds on: the OpenAPI document and the limits."""

import json
import secrets
from pathlib import Path

from nextbay import limits
from nextbay.application import create_app
from nextbay.clock import get_system_time
from nextbay.settings import ApiSettings

REPOSITORY_ROOT = Path(__file__).resolve().parents[2]


def write_json(path: Path, content: object) -> None:
    path.write_text(json.dumps(content, indent=2, ensure_ascii=False) + "\n", encoding="utf-8")


def export_api() -> None:
    # Building the application opens no connection, so the settings only have to be valid.
    settings = ApiSettings(database_url="postgresql://", jwt_secret=secrets.token_hex())
    document = create_app(settings, get_system_time).openapi()
    write_json(REPOSITORY_ROOT / "server/openapi.json", document)
    constants = {name: value for name, value in vars(limits).items() if name.isupper()}
    write_json(REPOSITORY_ROOT / "mobile/api/limits.json", constants)


if __name__ == "__main__":
    export_api()
