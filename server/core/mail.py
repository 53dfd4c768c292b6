from collections.abc import Mapping

from django.core.mail import send_mail
from django.template.loader import render_to_string
from django.utils.translation import get_language

from core.errors import ApiError


def send_template_mail(*, recipient: str, template: str, context: Mapping[str, object]) -> None:
    """Send `<template>.<language>.txt`, whose first line is the subject. Raise a 503 on failure."""
    subject, body = render_to_string(f"{template}.{get_language()}.txt", context).split("\n", 1)
    try:
        send_mail(subject, body.lstrip(), None, [recipient])
    except OSError as error:  # SMTPException is an OSError.
        raise ApiError(503, "mail_unavailable", "The mail could not be sent.") from error
