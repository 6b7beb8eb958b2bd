"""Calls the routes that take no access token."""

import re

from dev.mailers import RecordingMailer
from nextbay.services.mail_queue import send_due_mail
from tests.support.factories import PASSWORD

NEW_PASSWORD = "a different passphrase"


async def sign_up(client, email="ana@example.com", **overrides):
    body = {"email": email, "password": PASSWORD, "displayName": "Ana", "apartment": "12"}
    return await client.post("/auth/signup", json={**body, **overrides})


async def log_in(client, email, password=PASSWORD):
    return await client.post("/auth/login", json={"email": email, "password": password})


async def refresh_tokens(client, tokens):
    return await client.post("/auth/refresh", json={"refreshToken": tokens["refreshToken"]})


async def log_out(client, tokens):
    return await client.post("/auth/logout", json={"refreshToken": tokens["refreshToken"]})


async def fetch_profile(client, access_token):
    """Send `GET /me` with exactly this token. `ApiUser` would refresh it after a 401."""
    return await client.get("/me", headers={"Authorization": f"Bearer {access_token}"})


async def request_password_reset(client, email):
    return await client.post("/auth/forgot", json={"email": email})


async def reset_password(client, email, reset_code, password=NEW_PASSWORD):
    body = {"email": email, "resetCode": reset_code, "password": password}
    return await client.post("/auth/reset", json=body)


async def deliver_mail(app):
    mailer = RecordingMailer()
    await send_due_mail(app.state.context.database, mailer, app.state.context.clock)
    return mailer.messages


async def fetch_reset_code(app, client, email):
    await request_password_reset(client, email)
    [message] = [item for item in await deliver_mail(app) if item["To"] == email]
    return re.search(r"^\d{8}$", message.get_content(), re.MULTILINE).group()
