import json
from contextlib import contextmanager

import httpx
from websockets.sync.client import connect

EMAIL = "ada@example.com"
OTHER_EMAIL = "grace@example.com"
TIMEOUT_S = 60


def build_auth_headers(token):
    return {"Authorization": f"Bearer {token}"}


def build_forwarded_headers(ip):
    return {"X-Forwarded-For": ip} if ip else {}


def receive_event(websocket):
    return json.loads(websocket.recv(TIMEOUT_S))


class ApiClient(httpx.Client):
    """Calls a running server as the app does, and reads codes from `mailbox`."""

    def __init__(self, port, mailbox):
        super().__init__(base_url=f"http://127.0.0.1:{port}", timeout=TIMEOUT_S)
        self.mailbox = mailbox

    def start_sign_in(self, email=EMAIL, ip=None):
        return self.post("/auth/start", json={"email": email}, headers=build_forwarded_headers(ip))

    def request_code(self, email=EMAIL):
        self.start_sign_in(email).raise_for_status()
        return self.mailbox.get_latest_code(email)

    def verify_code(self, code, email=EMAIL, ip=None):
        body = {"email": email, "code": code}
        return self.post("/auth/verify", json=body, headers=build_forwarded_headers(ip))

    def sign_in(self, email=EMAIL):
        return self.verify_code(self.request_code(email), email).raise_for_status().json()["token"]

    def refresh_token(self, token):
        return self.post("/auth/refresh", headers=build_auth_headers(token))

    def sign_out(self, token):
        return self.post("/auth/sign-out", headers=build_auth_headers(token))

    def get_account(self, token):
        return self.get("/account", headers=build_auth_headers(token))

    def delete_account(self, token):
        return self.delete("/account", headers=build_auth_headers(token))

    def upload_photo(self, token, content, file_name="photo.jpg"):
        files = {"file": (file_name, content, "image/jpeg")}
        return self.put("/account/photo", files=files, headers=build_auth_headers(token))

    def get_photo(self, token):
        return self.get("/account/photo", headers=build_auth_headers(token))

    def delete_photo(self, token):
        return self.delete("/account/photo", headers=build_auth_headers(token))

    @contextmanager
    def connect_events(self, first_message):
        url = self.base_url.copy_with(scheme="ws", path="/account/events")
        with connect(str(url), open_timeout=TIMEOUT_S, proxy=None) as websocket:
            if first_message is not None:
                websocket.send(first_message)
            yield websocket

    @contextmanager
    def subscribe_to_events(self, token):
        with self.connect_events(json.dumps({"token": token})) as websocket:
            assert receive_event(websocket) == {"type": "ready"}
            yield websocket
