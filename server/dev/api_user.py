"""Drives the HTTP API as one user, for the demo seed and the tests."""

from collections.abc import Mapping
from typing import Any

import jwt
from fastapi import FastAPI
from httpx2 import ASGITransport, AsyncClient, Response
from pydantic_core import to_jsonable_python


def create_client(app: FastAPI, client_address: str = "127.0.0.1") -> AsyncClient:
    """Return a client that calls `app` in this process, without a socket."""
    transport = ASGITransport(app, client=(client_address, 0))
    return AsyncClient(transport=transport, base_url="http://localhost")


def read_success_body(response: Response) -> Any:  # noqa: ANN401
    if not response.is_success:
        request = response.request
        raise RuntimeError(
            f"{request.method} {request.url.path} returned {response.status_code}: {response.text}"
        )
    return response.json() if response.content else None


class ApiUser:
    def __init__(self, client: AsyncClient, email: str, tokens: dict[str, str]) -> None:
        self.client = client
        self.email = email
        self.tokens = tokens
        self.id = jwt.decode(tokens["accessToken"], options={"verify_signature": False})["sub"]

    async def send_request(
        self, method: str, path: str, body: Mapping[str, object] | None = None
    ) -> Response:
        """Send a request, and repeat it after a token refresh if it gets 401, as the app does."""
        response = await self._send_once(method, path, body)
        if response.status_code == 401:
            refreshed = await self.client.post("/auth/refresh", json=self.tokens)
            if refreshed.is_success:
                self.tokens = refreshed.json()
                return await self._send_once(method, path, body)
        return response

    async def fetch_json(
        self, method: str, path: str, body: Mapping[str, object] | None = None
    ) -> Any:  # noqa: ANN401
        """Return the response body, or raise if the request is refused."""
        return read_success_body(await self.send_request(method, path, body))

    async def _send_once(
        self, method: str, path: str, body: Mapping[str, object] | None
    ) -> Response:
        headers = {"Authorization": f"Bearer {self.tokens['accessToken']}"}
        return await self.client.request(
            method, path, json=to_jsonable_python(body), headers=headers
        )


async def sign_up_user(
    client: AsyncClient, *, email: str, password: str, display_name: str, apartment: str
) -> ApiUser:
    body = {
        "email": email,
        "password": password,
        "displayName": display_name,
        "apartment": apartment,
    }
    return ApiUser(client, email, read_success_body(await client.post("/auth/signup", json=body)))
