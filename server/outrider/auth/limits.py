"""Rate limits of the riders' and operators' sign-in. Each function raises HTTP 429."""

import hmac

from outrider.auth.codes import Audience
from outrider.config import get_settings
from outrider.rate_limits import limiter


def check_code_request_limits(email: str, audience: Audience) -> None:
    settings = get_settings()
    # Redis receives a keyed hash, not the address.
    address_key = hmac.digest(settings.secret_key.encode(), email.encode(), "sha256").hex()
    with (
        limiter.shared_limit(settings.rate_limit_codes_per_client, scope=f"{audience}-client"),
        limiter.shared_limit(
            settings.rate_limit_codes_per_address,
            scope=f"{audience}-address",
            key_func=lambda: address_key,
        ),
    ):
        pass


def check_verification_limit(audience: Audience) -> None:
    limit = get_settings().rate_limit_verifications_per_client
    with limiter.shared_limit(limit, scope=f"{audience}-verification"):
        pass
