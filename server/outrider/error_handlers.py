"""Converts every exception into the one error shape."""

import logging
from itertools import islice

import psycopg.errors
import pydantic
import sqlalchemy.exc
import sqlalchemy.orm.exc
from apiflask import APIFlask, HTTPError
from flask import Response, jsonify
from werkzeug.exceptions import HTTPException

from outrider.errors import ApiError, InvalidInputError, UnauthorizedError

logger = logging.getLogger(__name__)

MAX_FIELD_ERRORS = 20
HTTP_ERRORS = {
    400: ("bad_request", "The request could not be read."),
    403: ("forbidden", "You are not allowed to do this."),
    404: ("not_found", "This could not be found."),
    405: ("method_not_allowed", "This address does not accept that method."),
    413: ("body_too_large", "The request is too large."),
    429: ("rate_limited", "Too many attempts. Wait a few minutes and try again."),
}
DATABASE_OUTAGE_ERRORS = (sqlalchemy.exc.OperationalError, sqlalchemy.exc.TimeoutError)
MISSING_ROW_ERRORS = (
    sqlalchemy.exc.NoResultFound,
    sqlalchemy.orm.exc.ObjectDeletedError,
    sqlalchemy.orm.exc.StaleDataError,
)


def init_error_handlers(app: APIFlask) -> None:
    app.error_processor(handle_http_error)
    app.register_error_handler(Exception, handle_exception)


def convert_exception(error: Exception) -> ApiError:
    """Return the ApiError that a client receives for `error`, and log unexpected errors."""
    if isinstance(error, ApiError):
        return error
    if isinstance(error, HTTPException):
        return convert_status(error.code or 500)
    if is_concurrent_deletion(error):
        logger.warning("A row was deleted during the request", exc_info=error)
        return convert_status(404)
    if isinstance(error, DATABASE_OUTAGE_ERRORS):
        logger.error("Database unavailable", exc_info=error)
        return ApiError(503, "service_unavailable", "Outrider is unavailable. Try again.")
    logger.error("Unhandled exception", exc_info=error)
    return convert_status(500)


def is_concurrent_deletion(error: Exception) -> bool:
    """Return whether a row that the request had read was gone when it used the row again."""
    if isinstance(error, sqlalchemy.exc.IntegrityError):
        return isinstance(error.orig, psycopg.errors.ForeignKeyViolation)
    return isinstance(error, MISSING_ROW_ERRORS)


def convert_validation_error(error: pydantic.ValidationError) -> ApiError:
    """Return the 422 for a payload that was validated outside a view's `input` decorator."""
    items = error.errors()[:MAX_FIELD_ERRORS]
    return InvalidInputError({".".join(map(str, item["loc"])): item["msg"] for item in items})


def convert_status(status: int) -> ApiError:
    if status == 401:
        return UnauthorizedError()
    if status >= 500:
        return ApiError(status, "server_error", "Something went wrong on our side. Try again.")
    return ApiError(status, *HTTP_ERRORS.get(status, HTTP_ERRORS[400]))


def handle_http_error(error: HTTPError) -> Response:
    if error.status_code == 422 and error.detail:
        # APIFlask's detail is {location: {field: [message, ...]}}, with a single location.
        (messages_by_field,) = error.detail.values()
        items = islice(messages_by_field.items(), MAX_FIELD_ERRORS)
        return build_response(InvalidInputError({name: texts[0] for name, texts in items}))
    response = build_response(convert_status(error.status_code))
    response.headers.extend(error.headers)
    return response


def handle_exception(error: Exception) -> Response:
    return build_response(convert_exception(error))


def build_response(error: ApiError) -> Response:
    response = jsonify(error.to_body())
    response.status_code = error.status
    return response
