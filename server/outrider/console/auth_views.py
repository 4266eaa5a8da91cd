"""Operators' sign-in by emailed code."""

from apiflask import APIBlueprint
from flask import redirect, render_template, request, session, url_for
from flask.typing import ResponseReturnValue
from flask_wtf.csrf import CSRFError
from pydantic import ValidationError
from werkzeug.exceptions import TooManyRequests

from outrider.auth import codes, limits
from outrider.auth.schemas import CodeRequest, CodeVerification
from outrider.console.operators import find_operator
from outrider.console.sessions import end_session, find_session, start_session
from outrider.error_handlers import convert_exception
from outrider.errors import ApiError

PENDING_EMAIL_KEY = "pending_email"

blueprint = APIBlueprint(
    "console_auth", __name__, url_prefix="/console", static_folder="static", enable_openapi=False
)


@blueprint.get("/sign-in")
def show_sign_in() -> ResponseReturnValue:
    if find_session() is not None:
        return redirect(url_for("console.show_desk"))
    return render_template("console/sign_in.html", email=session.get(PENDING_EMAIL_KEY, ""))


@blueprint.post("/sign-in")
def request_code() -> ResponseReturnValue:
    """Answer alike for every address, but email only an operator's."""
    try:
        email = CodeRequest(email=request.form.get("email", "")).email
    except ValidationError:
        raise ApiError(422, "validation_error", "Enter a valid email address.") from None
    limits.check_code_request_limits(email, "operator")
    if find_operator(email) is not None:
        codes.send_code(email, "operator")
    session[PENDING_EMAIL_KEY] = email
    return redirect(url_for(".show_verification"))


@blueprint.get("/verify")
def show_verification() -> ResponseReturnValue:
    if PENDING_EMAIL_KEY not in session:
        return redirect(url_for(".show_sign_in"))
    return render_template("console/verify.html", email=session[PENDING_EMAIL_KEY])


@blueprint.post("/verify")
def verify_code() -> ResponseReturnValue:
    if PENDING_EMAIL_KEY not in session:
        return redirect(url_for(".show_sign_in"))
    try:
        form = CodeVerification(email=session[PENDING_EMAIL_KEY], code=request.form.get("code", ""))
    except ValidationError:
        raise ApiError(422, "validation_error", "Enter the six digits from the email.") from None
    limits.check_verification_limit("operator")
    codes.verify_code(form.email, form.code, "operator")
    operator = find_operator(form.email)
    if operator is None:
        raise ApiError(401, "invalid_code", "That code is wrong or has expired.")
    start_session(operator)
    return redirect(url_for("console.show_desk"))


@blueprint.post("/sign-out")
def sign_out() -> ResponseReturnValue:
    end_session()
    return redirect(url_for(".show_sign_in"))


@blueprint.errorhandler(ApiError)
@blueprint.errorhandler(TooManyRequests)
def show_form_error(exception: Exception) -> ResponseReturnValue:
    error = convert_exception(exception)
    if request.endpoint == "console_auth.verify_code":
        template_name, email = "console/verify.html", session[PENDING_EMAIL_KEY]
    else:
        template_name, email = "console/sign_in.html", request.form.get("email", "")
    return render_template(template_name, email=email, error=error.message), error.status


@blueprint.errorhandler(CSRFError)
def show_expired_form(_error: CSRFError) -> ResponseReturnValue:
    message = "This page has expired. Please try again."
    return render_template("console/sign_in.html", email="", error=message), 400
