from nextbay.schemas.base import Schema
from nextbay.schemas.fields import (
    Apartment,
    DisplayName,
    Email,
    NewPassword,
    Password,
    ResetCode,
    Token,
)


class SignupInput(Schema):
    email: Email
    password: NewPassword
    display_name: DisplayName
    apartment: Apartment


class LoginInput(Schema):
    email: Email
    password: Password


class RefreshTokenInput(Schema):
    refresh_token: Token


class ForgotPasswordInput(Schema):
    email: Email


class ResetPasswordInput(Schema):
    email: Email
    reset_code: ResetCode
    password: NewPassword


class TokenPair(Schema):
    access_token: str
    refresh_token: str


class SocketAuthentication(Schema):
    access_token: Token
