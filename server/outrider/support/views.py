from apiflask import APIBlueprint

from outrider.auth.guards import get_current_rider, get_rider_key, rider_auth
from outrider.config import get_settings
from outrider.rate_limits import limiter
from outrider.support import service
from outrider.support.schemas import SupportMessageCreate, SupportMessageSchema

blueprint = APIBlueprint("support", __name__)


@blueprint.post("/support-messages")
@blueprint.auth_required(rider_auth)
@blueprint.input(SupportMessageCreate)
@blueprint.output(SupportMessageSchema, status_code=201)
@blueprint.doc(responses=[429])
@limiter.limit(lambda: get_settings().rate_limit_support_messages, key_func=get_rider_key)
def create_support_message(json_data: SupportMessageCreate) -> SupportMessageSchema:
    """Send a question to the support team, which answers by email."""
    message = service.create_message(get_current_rider(), json_data)
    return SupportMessageSchema.model_validate(message)
