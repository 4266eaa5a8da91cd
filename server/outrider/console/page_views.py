"""The console's pages. The browser reloads the current one every second and merges the changes."""

from uuid import UUID

from apiflask import APIBlueprint
from flask import redirect, render_template, request, url_for
from flask.typing import ResponseReturnValue

from outrider.console import queries
from outrider.console.incident_details import load_incident_details
from outrider.console.sessions import authenticate_operator, get_current_operator
from outrider.errors import ApiError
from outrider.incidents.models import IncidentStatus
from outrider.pagination import PageQuery
from outrider.support import service as support_service

PAGE_SIZE = 25

blueprint = APIBlueprint("console", __name__, url_prefix="/console", enable_openapi=False)


@blueprint.before_request
def require_operator() -> ResponseReturnValue | None:
    return None if authenticate_operator() else redirect(url_for("console_auth.show_sign_in"))


@blueprint.errorhandler(ApiError)
def show_error(error: ApiError) -> ResponseReturnValue:
    """An incident or message disappears when its rider deletes their account."""
    return _render_page("console/not_found.html"), error.status


@blueprint.get("", strict_slashes=False)
def show_desk() -> ResponseReturnValue:
    """Redirect to the oldest incident, so that no later poll changes the selection."""
    queue = queries.list_queue()
    if queue:
        return redirect(url_for(".show_incident", incident_id=queue[0].id))
    return _render_page("console/desk.html", recent_incidents=queries.list_recently_resolved())


@blueprint.get("/incidents/<uuid:incident_id>")
def show_incident(incident_id: UUID) -> str:
    incident = queries.get_opened_incident(incident_id)
    return _render_page(
        "console/incident.html",
        incident=incident,
        details=load_incident_details(incident),
        recent_incidents=queries.list_recently_resolved(),
    )


@blueprint.get("/history")
def show_history() -> str:
    status = request.args.get("status", type=IncidentStatus)
    page = queries.list_history(_get_page_query(), status)
    return _render_page("console/history.html", page=page, status=status)


@blueprint.get("/support")
@blueprint.get("/support/<uuid:message_id>")
def show_support(message_id: UUID | None = None) -> str:
    is_answered = "answered" in request.args
    return _render_page(
        "console/support.html",
        page=support_service.list_messages(_get_page_query(), is_answered=is_answered),
        message=None if message_id is None else support_service.get_message(message_id),
        is_answered=is_answered,
    )


def _get_page_query() -> PageQuery:
    # fetch_page validates the cursor, and its ApiError renders the not-found page.
    return PageQuery.model_construct(cursor=request.args.get("cursor"), limit=PAGE_SIZE)


def _render_page(template_name: str, **context: object) -> str:
    return render_template(
        template_name,
        operator=get_current_operator(),
        queue=queries.list_queue(),
        unanswered_count=support_service.count_unanswered_messages(),
        **context,
    )
