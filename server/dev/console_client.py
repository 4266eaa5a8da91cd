"""An operator's browser without the browser, for tests and benchmarks of a running server."""

import re
from typing import Any

import requests

from dev.mail_sink import MailSink

REQUEST_TIMEOUT_S = 30


def read_csrf_token(page_html: str) -> str:
    match = re.search(r'name="csrf-token" content="([^"]+)"', page_html)
    if match is None:
        raise LookupError("page_html has no csrf-token meta tag")
    return match[1]


class ConsoleClient:
    def __init__(self, base_url: str, email: str, mail_sink: MailSink) -> None:
        """Sign in as the existing operator `email`."""
        self.base_url = base_url
        self._session = requests.Session()
        self._load_page("GET", "/console/sign-in")
        self._load_page("POST", "/console/sign-in", {"email": email})
        self._load_page("POST", "/console/verify", {"code": mail_sink.get_code(email)})

    def get_cookie_header(self) -> dict[str, str]:
        return {"Cookie": "; ".join(f"{c.name}={c.value}" for c in self._session.cookies)}

    def list_queue(self) -> list[dict[str, Any]]:
        return list(self._send_request("GET", "/console/api/queue").json()["items"])

    def post_action(self, incident_id: str, action: str) -> None:
        self._send_request("POST", f"/console/api/incidents/{incident_id}/{action}", json={})

    def load_desk(self) -> None:
        self._send_request("GET", "/console")

    def _load_page(self, method: str, path: str, form: dict[str, str] | None = None) -> None:
        response = self._send_request(method, path, data=form)
        self._session.headers["X-CSRFToken"] = read_csrf_token(response.text)

    def _send_request(self, method: str, path: str, **options: Any) -> requests.Response:  # noqa: ANN401
        url = self.base_url + path
        response = self._session.request(method, url, timeout=REQUEST_TIMEOUT_S, **options)
        response.raise_for_status()
        return response
