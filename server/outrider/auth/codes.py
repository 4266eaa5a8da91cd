"""One-time sign-in codes, for riders and operators. `email` is always normalized."""

import hmac
import secrets
from datetime import timedelta
from typing import Literal

from sqlalchemy import delete, update
from sqlalchemy.dialects.postgresql import insert

from outrider.auth.models import SignInCode
from outrider.clock import get_utc_now
from outrider.config import get_settings
from outrider.database import db
from outrider.errors import ApiError
from outrider.mail import send_mail

type Audience = Literal["rider", "operator"]

CODE_LIFETIME = timedelta(minutes=10)
MAX_TRY_COUNT = 5


def send_code(email: str, audience: Audience) -> None:
    """Email a new code. When SMTP fails, raises ApiError 503 and keeps the previous code."""
    code = f"{secrets.randbelow(1_000_000):06d}"
    product_name = "Outrider" if audience == "rider" else "Outrider console"
    send_mail(
        [email],
        subject=f"Your {product_name} sign-in code",
        text=(
            f"Your {product_name} sign-in code is {code}.\n\n"
            "It works once, for 10 minutes. If you didn't ask for it, you can ignore this email.\n"
        ),
    )
    values = {
        "code_hash": hash_code(email, code, audience),
        "expires_at": get_utc_now() + CODE_LIFETIME,
        "try_count": 0,
    }
    db.session.execute(
        insert(SignInCode)
        .values(email=email, audience=audience, **values)
        .on_conflict_do_update(index_elements=["email", "audience"], set_=values)
    )
    db.session.commit()


def verify_code(email: str, code: str, audience: Audience) -> None:
    """Consume the code. Raises ApiError 401 when it is wrong, used, expired or out of tries."""
    row_filter = (SignInCode.email == email) & (SignInCode.audience == audience)
    # The UPDATE locks the row until the commit, so concurrent tries are counted one by one.
    stored_hash = db.session.scalar(
        update(SignInCode)
        .where(row_filter)
        .where(SignInCode.expires_at > get_utc_now(), SignInCode.try_count < MAX_TRY_COUNT)
        .values(try_count=SignInCode.try_count + 1)
        .returning(SignInCode.code_hash)
    )
    is_correct = hmac.compare_digest(stored_hash or "", hash_code(email, code, audience))
    if is_correct:
        db.session.execute(delete(SignInCode).where(row_filter))
    db.session.commit()
    if not is_correct:
        raise ApiError(401, "invalid_code", "That code is wrong or has expired.")


def delete_expired_codes() -> None:
    db.session.execute(delete(SignInCode).where(SignInCode.expires_at <= get_utc_now()))
    db.session.commit()


def hash_code(email: str, code: str, audience: Audience) -> str:
    message = f"sign-in-code:{audience}:{email}:{code}"
    return hmac.digest(get_settings().secret_key.encode(), message.encode(), "sha256").hex()
