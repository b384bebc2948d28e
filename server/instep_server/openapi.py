"""Writes the OpenAPI document to the path in its argument. Needs no settings and no database."""

import json
import sys
from pathlib import Path
from typing import Any

from instep_server.app import create_unconfigured_app
from instep_server.events.schemas import AccountEvent, EventsAuthRequest


def build_openapi_document() -> dict[str, Any]:
    document = create_unconfigured_app().openapi()
    # OpenAPI cannot describe a WebSocket route, but clients need its message types.
    for model in (AccountEvent, EventsAuthRequest):
        document["components"]["schemas"][model.__name__] = model.model_json_schema()
    return document


if __name__ == "__main__":
    Path(sys.argv[1]).write_text(json.dumps(build_openapi_document(), indent=2) + "\n")
