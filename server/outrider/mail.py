"""Sends plain-text mail over SMTP."""

import logging
import smtplib
import ssl
from collections.abc import Sequence
from email.header import Header

from flask import Flask, current_app
from flask_mail import Connection, Mail, Message

from outrider.config import Settings, get_settings
from outrider.errors import ApiError

logger = logging.getLogger(__name__)


class VerifiedConnection(Connection):
    """Adds a timeout and certificate verification, and never prints the SMTP dialogue."""

    def configure_host(self) -> smtplib.SMTP:
        settings = get_settings()
        address = (settings.mail_server, settings.mail_port)
        host: smtplib.SMTP
        if settings.mail_use_ssl:
            context = ssl.create_default_context()
            host = smtplib.SMTP_SSL(*address, timeout=settings.mail_timeout_s, context=context)
        else:
            host = smtplib.SMTP(*address, timeout=settings.mail_timeout_s)
            if settings.mail_use_tls:
                host.starttls(context=ssl.create_default_context())
        if settings.mail_username and settings.mail_password:
            host.login(settings.mail_username, settings.mail_password)
        return host


def init_mail(app: Flask, settings: Settings) -> None:
    app.config.update(MAIL_DEFAULT_SENDER=settings.mail_default_sender, MAIL_SUPPRESS_SEND=False)
    Mail(app)


def send_mail(recipients: Sequence[str], subject: str, text: str) -> None:
    """Send one message. Raises ApiError 503 when SMTP is down, slow or refuses it."""
    # Folded here, because early releases of Python 3.12 drop spaces when they refold a header.
    header = Header(" ".join(subject.split()), "utf-8", header_name="Subject")
    message = Message(header.encode(linesep="\r\n"), recipients=list(recipients), body=text)
    try:
        with VerifiedConnection(current_app.extensions["mail"]) as connection:
            connection.send(message)
    except OSError as error:  # Includes smtplib.SMTPException, ssl.SSLError and TimeoutError.
        logger.error("SMTP delivery failed: %s", type(error).__name__)
        raise ApiError(503, "mail_unavailable", "We couldn’t send the email. Try again.") from None
