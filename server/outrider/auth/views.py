from apiflask import APIBlueprint
from flask import Response

from outrider.auth import codes, limits, sessions
from outrider.auth.guards import get_current_token, rider_auth
from outrider.auth.schemas import CodeRequest, CodeVerification, SessionSchema
from outrider.riders.service import ensure_rider

blueprint = APIBlueprint("auth", __name__, url_prefix="/auth")


@blueprint.post("/request")
@blueprint.input(CodeRequest)
@blueprint.output({}, status_code=204)
@blueprint.doc(responses=[429, 503])
def request_code(json_data: CodeRequest) -> Response:
    """Email a sign-in code. The response is the same for known and unknown addresses."""
    limits.check_code_request_limits(json_data.email, "rider")
    codes.send_code(json_data.email, "rider")
    return Response(status=204)


@blueprint.post("/verify")
@blueprint.input(CodeVerification)
@blueprint.output(SessionSchema)
@blueprint.doc(responses=[401, 429])
def verify_code(json_data: CodeVerification) -> SessionSchema:
    """Exchange a code for a session. The first sign-in creates the rider."""
    limits.check_verification_limit("rider")
    codes.verify_code(json_data.email, json_data.code, "rider")
    return sessions.create_session(ensure_rider(json_data.email))


@blueprint.post("/renew")
@blueprint.auth_required(rider_auth)
@blueprint.output(SessionSchema)
def renew_session() -> SessionSchema:
    """Extend the session to 90 days from now."""
    return sessions.renew_session(get_current_token())


@blueprint.post("/sign-out")
@blueprint.auth_required(rider_auth)
@blueprint.output({}, status_code=204)
def sign_out() -> Response:
    """Revoke the session and all its tokens."""
    sessions.revoke_session(get_current_token())
    return Response(status=204)
