"""Room names.

A room belongs to one credential, and publishers address only the credentials that are valid at
that time. A revoked session or link therefore stops receiving at once, even while Redis is down.
"""

from uuid import UUID


def get_rider_session_room(session_id: UUID) -> str:
    return f"rider-session:{session_id}"


def get_operator_session_room(session_id: UUID) -> str:
    return f"operator-session:{session_id}"


def get_share_room(share_token: str) -> str:
    return f"share:{share_token}"
