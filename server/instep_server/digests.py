import hmac
import json

from instep_server.settings import Settings


def compute_digest(settings: Settings, *parts: str) -> bytes:
    """Return the HMAC-SHA256 of `parts`. The first part names the purpose of the digest."""
    key = settings.secret_key.get_secret_value().encode()
    return hmac.digest(key, json.dumps(parts).encode(), "sha256")
