from nextbay.schemas.base import InputSchema, OutputSchema
from nextbay.schemas.fields import (
    Apartment,
    DisplayName,
    Email,
    NewPassword,
    Password,
    ResetCode,
    Token,
)


class SignupInput(InputSchema):
    email: Email
    password: NewPassword
    display_name: DisplayName
    apartment: Apartment


class LoginInput(InputSchema):
    email: Email
    password: Password


class RefreshTokenInput(InputSchema):
    refresh_token: Token


class ForgotPasswordInput(InputSchema):
    email: Email


class ResetPasswordInput(InputSchema):
    email: Email
    reset_code: ResetCode
    password: NewPassword


class TokenPair(OutputSchema):
    access_token: str
    refresh_token: str


class SocketAuthentication(InputSchema):
    access_token: Token
