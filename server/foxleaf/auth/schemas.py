"""Sign-in request and response schemas."""

from typing import Annotated

from pydantic import AfterValidator, EmailStr, Field

from foxleaf.schemas import ApiModel, RequestModel


def normalize_email(email: str) -> str:
    local_part = email.rpartition("@")[0]
    if not local_part.isascii():
        # Flask-Mail would encode it as a header word, which is a different mailbox.
        raise ValueError("the part before the @-sign must be ASCII")
    return email.lower()


Email = Annotated[EmailStr, Field(max_length=254), AfterValidator(normalize_email)]


class SignInCodeRequest(RequestModel):
    email: Email


class VerifyCodeRequest(RequestModel):
    email: Email
    code: str = Field(pattern=r"^[0-9]{6}$")


class SessionToken(ApiModel):
    token: str
