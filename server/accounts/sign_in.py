"""Sign-in with an emailed one-time code. `email` parameters are lowercase."""

import secrets
from datetime import timedelta

from django.conf import settings
from django.contrib.auth.hashers import make_password
from django.db import transaction
from django.utils import timezone
from django.utils.crypto import constant_time_compare, salted_hmac

from accounts.models import SignInCode, TrialGrant, User
from accounts.tokens import create_token
from core.errors import ApiError
from core.mail import send_template_mail
from core.rate_limits import consume_rate_limit, count_seconds_until

CODE_LIFETIME = timedelta(minutes=10)
RESEND_INTERVAL = timedelta(seconds=60)
MAX_ATTEMPT_COUNT = 5
TRIAL_DURATION = timedelta(days=7)


def hash_code(*, email: str, code: str) -> str:
    return salted_hmac("sign-in-code", f"{email}:{code}", algorithm="sha256").hexdigest()


def hash_email(email: str) -> str:
    return salted_hmac("trial", email, settings.EMAIL_HASH_KEY, algorithm="sha256").hexdigest()


@transaction.atomic
def send_sign_in_code(*, email: str, client_id: str) -> None:
    """The mail is sent inside the transaction, so a failure rolls back the code and the limits."""
    sign_in_code, is_new = SignInCode.objects.select_for_update().get_or_create(email=email)
    resend_at = sign_in_code.sent_at + RESEND_INTERVAL
    if not is_new and timezone.now() < resend_at:
        message = "A code was sent less than 60 seconds ago."
        retry_after = count_seconds_until(resend_at)
        raise ApiError(429, "resend_too_soon", message, retryAfterSeconds=retry_after)

    consume_rate_limit(
        key=f"code:{email}:{client_id}", limit=settings.HOURLY_CODES_PER_EMAIL_AND_CLIENT
    )
    consume_rate_limit(key=f"code-email:{email}", limit=settings.HOURLY_CODES_PER_EMAIL)
    consume_rate_limit(key=f"code-client:{client_id}", limit=settings.HOURLY_CODES_PER_CLIENT)

    code = f"{secrets.randbelow(1_000_000):06d}"
    SignInCode(email=email, code_hash=hash_code(email=email, code=code)).save()
    send_template_mail(recipient=email, template="accounts/sign_in_code", context={"code": code})


def verify_sign_in_code(*, email: str, code: str) -> str:
    """Return a new session token, creating the account on its first sign-in."""
    with transaction.atomic():
        sign_in_code = (
            SignInCode.objects.select_for_update()
            .filter(email=email, sent_at__gt=timezone.now() - CODE_LIFETIME)
            .exclude(code_hash="")
            .first()
        )
        if sign_in_code is None:
            raise ApiError(400, "code_expired", "No valid code exists for this address.")
        if sign_in_code.failed_attempt_count < MAX_ATTEMPT_COUNT:
            if constant_time_compare(sign_in_code.code_hash, hash_code(email=email, code=code)):
                sign_in_code.code_hash = ""
                sign_in_code.save()
                return create_token(user=get_or_create_user(email=email))
            sign_in_code.failed_attempt_count += 1
            sign_in_code.save()

    # Raised after the commit, so that the failed attempt stays counted.
    attempts_left = MAX_ATTEMPT_COUNT - sign_in_code.failed_attempt_count
    if attempts_left == 0:
        raise ApiError(429, "code_locked", "The code is locked after 5 wrong attempts.")
    raise ApiError(400, "code_incorrect", "The code is incorrect.", attemptsLeft=attempts_left)


def get_or_create_user(*, email: str) -> User:
    _, is_first_trial = TrialGrant.objects.get_or_create(email_hash=hash_email(email))
    user, _ = User.objects.get_or_create(
        email=email,
        defaults={
            "password": make_password(None),
            "trial_ends_at": timezone.now() + TRIAL_DURATION if is_first_trial else None,
        },
    )
    return user
