"""Access tokens, refresh tokens and keyed digests, all derived from `JWT_SECRET`."""

import hmac
from dataclasses import dataclass
from datetime import datetime, timedelta
from functools import lru_cache
from typing import Any
from uuid import UUID

import jwt

from nextbay.errors import ApiError, ErrorCode
from nextbay.schemas.auth import TokenPair

ALGORITHM = "HS256"
ACCESS_TOKEN_LIFETIME = timedelta(minutes=15)
TOKEN_CACHE_SIZE = 10_000


@dataclass(frozen=True)
class TokenClaims:
    user_id: UUID
    auth_session_id: UUID


class TokenSigner:
    def __init__(self, secret: str) -> None:
        self._secret = secret
        # The result depends on the token alone. Expiry and revocation are checked on each request.
        self._decode_token = lru_cache(TOKEN_CACHE_SIZE)(self._decode_uncached_token)

    def issue_tokens(self, claims: TokenClaims, now: datetime) -> TokenPair:
        """The refresh token has no `exp` claim: it is valid as long as its AuthSession row."""
        subject = {"sub": str(claims.user_id), "sid": str(claims.auth_session_id)}
        access_payload = {**subject, "type": "access", "exp": now + ACCESS_TOKEN_LIFETIME}
        return TokenPair(
            access_token=jwt.encode(access_payload, self._secret, ALGORITHM),
            refresh_token=jwt.encode({**subject, "type": "refresh"}, self._secret, ALGORITHM),
        )

    def verify_access_token(self, token: str, now: datetime) -> TokenClaims:
        payload = self._decode_token(token, expected_type="access")
        if payload["exp"] <= now.timestamp():
            raise ApiError(ErrorCode.INVALID_TOKEN, "access token has expired")
        return TokenClaims(UUID(payload["sub"]), UUID(payload["sid"]))

    def verify_refresh_token(self, token: str) -> TokenClaims:
        payload = self._decode_token(token, expected_type="refresh")
        return TokenClaims(UUID(payload["sub"]), UUID(payload["sid"]))

    def compute_digest(self, *parts: str) -> str:
        """Return a keyed hash, for values that are compared but never stored in clear text."""
        return hmac.digest(self._secret.encode(), "\n".join(parts).encode(), "sha256").hex()

    def _decode_uncached_token(self, token: str, *, expected_type: str) -> dict[str, Any]:
        try:
            # PyJWT would compare `exp` with the system time instead of the injected clock.
            payload = jwt.decode(token, self._secret, [ALGORITHM], options={"verify_exp": False})
        except jwt.InvalidTokenError as error:
            raise ApiError(ErrorCode.INVALID_TOKEN, "token is malformed or unsigned") from error
        if payload.get("type") != expected_type:
            raise ApiError(ErrorCode.INVALID_TOKEN, f"token is not of type={expected_type}")
        return payload
