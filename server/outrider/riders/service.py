from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from outrider.auth.models import SignInCode
from outrider.database import apply_changes, db
from outrider.errors import ApiError
from outrider.incidents.queries import has_unresolved_incident
from outrider.riders.models import Rider
from outrider.riders.schemas import RiderUpdate
from outrider.sharing.service import publish_share_revocation
from outrider.trips.models import Trip
from outrider.trips.service import revoke_share_tokens


def ensure_rider(email: str) -> Rider:
    """Return the rider with this normalized address, created if there is none."""
    db.session.execute(insert(Rider).values(email=email).on_conflict_do_nothing())
    rider = db.session.scalars(select(Rider).where(Rider.email == email)).one()
    db.session.commit()
    return rider


def update_rider(rider: Rider, changes: RiderUpdate) -> Rider:
    """Apply `changes`. Turning sharing off also revokes the links already sent."""
    apply_changes(rider, changes)
    revoked_tokens = [] if rider.share_default else revoke_share_tokens(rider)
    db.session.commit()
    for token in revoked_tokens:
        publish_share_revocation(token)
    return rider


def delete_rider(rider: Rider) -> None:
    """Delete the account. Foreign keys cascade to every row that the rider owns."""
    rider_row = select(Rider.id).where(Rider.id == rider.id)
    # A request that holds a trip still checks its foreign key to the rider. So that it cannot
    # deadlock, the rider is locked against that check only once the trips are locked.
    db.session.execute(rider_row.with_for_update(key_share=True))
    db.session.execute(select(Trip.id).where(Trip.rider_id == rider.id).with_for_update())
    # FOR UPDATE waits for an incident that is being inserted, so the check sees it.
    db.session.execute(rider_row.with_for_update())
    if has_unresolved_incident(rider_id=rider.id):
        message = "You have a crash alert in progress. Cancel the alert first."
        raise ApiError(409, "incident_unresolved", message)
    revoked_tokens = revoke_share_tokens(rider)
    db.session.execute(
        delete(SignInCode).where(SignInCode.email == rider.email, SignInCode.audience == "rider")
    )
    db.session.execute(delete(Rider).where(Rider.id == rider.id))
    db.session.commit()
    for token in revoked_tokens:
        publish_share_revocation(token)
