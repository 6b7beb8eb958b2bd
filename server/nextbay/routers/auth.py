from fastapi import APIRouter

from nextbay.routers.dependencies import App, ClientAddress
from nextbay.schemas.auth import (
    ForgotPasswordInput,
    LoginInput,
    RefreshTokenInput,
    ResetPasswordInput,
    SignupInput,
    TokenPair,
)
from nextbay.services import auth, password_reset

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/signup", status_code=201)
async def sign_up(app: App, body: SignupInput, client_address: ClientAddress) -> TokenPair:
    return await auth.sign_up(app, body, client_address)


@router.post("/login")
async def log_in(app: App, body: LoginInput, client_address: ClientAddress) -> TokenPair:
    return await auth.log_in(app, body, client_address)


@router.post("/refresh")
async def refresh_tokens(app: App, body: RefreshTokenInput) -> TokenPair:
    return await auth.refresh_tokens(app, body.refresh_token)


@router.post("/logout", status_code=204)
async def log_out(app: App, body: RefreshTokenInput) -> None:
    await auth.log_out(app, body.refresh_token)


@router.post("/forgot", status_code=204)
async def request_password_reset(
    app: App, body: ForgotPasswordInput, client_address: ClientAddress
) -> None:
    await password_reset.request_password_reset(app, body.email, client_address)


@router.post("/reset", status_code=204)
async def reset_password(app: App, body: ResetPasswordInput, client_address: ClientAddress) -> None:
    await password_reset.reset_password(app, body, client_address)
