import ssl
import subprocess

import pytest
from aiosmtpd.controller import Controller

from dev.mail_sink import MailSink
from dev.processes import find_free_port
from outrider.errors import ApiError
from outrider.mail import send_mail


@pytest.fixture(scope="module")
def certificate_path(tmp_path_factory):
    """A self-signed certificate for 127.0.0.1, with its key in key.pem beside it."""
    directory = tmp_path_factory.mktemp("tls")
    command = (
        "openssl req -x509 -newkey rsa:2048 -nodes -keyout key.pem -out certificate.pem "
        "-subj /CN=127.0.0.1 -addext subjectAltName=IP:127.0.0.1"
    )
    subprocess.run(command.split(), cwd=directory, check=True, capture_output=True)
    return directory / "certificate.pem"


@pytest.fixture(params=[("mail_use_tls", "tls_context"), ("mail_use_ssl", "ssl_context")])
def tls_sink(request, certificate_path, settings, monkeypatch):
    setting_name, context_argument = request.param
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    context.load_cert_chain(certificate_path, certificate_path.with_name("key.pem"))
    sink = MailSink(find_free_port())
    monkeypatch.setattr(settings, "mail_port", sink.smtp_port)
    monkeypatch.setattr(settings, setting_name, True)
    controller = Controller(sink, "127.0.0.1", sink.smtp_port, **{context_argument: context})
    controller.start()
    yield sink
    controller.stop()


def test_untrusted_certificate_is_refused(tls_sink):
    with pytest.raises(ApiError):
        send_mail(["zoe@example.com"], "Subject", "Text")
    assert not tls_sink.messages


def test_trusted_certificate_is_accepted(tls_sink, certificate_path, monkeypatch):
    monkeypatch.setenv("SSL_CERT_FILE", str(certificate_path))

    send_mail(["zoe@example.com"], "Subject", "Text")

    assert len(tls_sink.messages) == 1


def test_line_break_in_a_subject_adds_no_header(app, mail_sink):
    send_mail(["zoe@example.com"], "Hello\r\nBcc: yanis@example.com", "Text")

    (mail,) = mail_sink.messages
    assert (mail.to, mail.subject) == ("zoe@example.com", "Hello Bcc: yanis@example.com")


def test_debug_mode_does_not_print_the_message(app, capfd, monkeypatch):
    monkeypatch.setattr(app.extensions["mail"], "debug", 1)

    send_mail(["zoe@example.com"], "Subject", "123456")

    assert "123456" not in "".join(capfd.readouterr())
