from datetime import timedelta

import pytest
from django.utils import timezone

from accounts.models import SignInCode, User
from core.tests.helpers import SchemaCheckingClient, find_free_port, run_concurrently
from dev.stand_ins.inbox import list_messages

EMAIL = "mia@sundry.test"


def request_code(email=EMAIL, **options):
    return SchemaCheckingClient().post("/auth/code", {"email": email}, **options)


def verify_code(code, email=EMAIL):
    return SchemaCheckingClient().post("/auth/verify", {"email": email, "code": code})


def read_code():
    return list_messages(EMAIL)[0]["subject"][:6]


def get_wrong_code():
    return f"{(int(read_code()) + 1) % 1_000_000:06d}"


@pytest.fixture
def clock(time_machine):
    time_machine.move_to(timezone.now())
    return time_machine


def test_emailed_code_returns_a_working_token():
    assert request_code().status_code == 204
    token = verify_code(read_code()).json()["token"]
    assert SchemaCheckingClient(token=token).get("/me").json()["email"] == EMAIL


def test_letter_case_of_the_address_is_ignored():
    request_code("Mia@Sundry.TEST")
    assert verify_code(read_code(), "MIA@sundry.test").status_code == 200


def test_mail_follows_accept_language():
    request_code(HTTP_ACCEPT_LANGUAGE="de-DE")
    assert "ist dein Sundry-Code" in list_messages(EMAIL)[0]["subject"]


def test_code_is_stored_as_a_hash():
    request_code()
    assert len(SignInCode.objects.get().code_hash) == 64


def test_code_is_single_use():
    request_code()
    verify_code(read_code())
    assert verify_code(read_code()).json()["code"] == "code_expired"


def test_code_expires_after_ten_minutes(clock):
    request_code()
    clock.shift(timedelta(minutes=10, seconds=1))
    assert verify_code(read_code()).json()["code"] == "code_expired"


def test_wrong_code_reports_the_attempts_left():
    request_code()
    assert verify_code(get_wrong_code()).json()["attemptsLeft"] == 4


def test_fifth_wrong_attempt_returns_429():
    request_code()
    assert [verify_code(get_wrong_code()).status_code for _ in range(5)] == [400] * 4 + [429]


def test_locked_code_is_refused_when_correct():
    request_code()
    for _ in range(5):
        verify_code(get_wrong_code())
    assert verify_code(read_code()).status_code == 429


def test_resend_is_refused_for_60_seconds(clock):
    request_code()
    assert request_code().status_code == 429
    clock.shift(61)
    assert request_code().status_code == 204


def test_concurrent_requests_send_one_mail(transactional_db):
    run_concurrently(lambda _: request_code(), 10)
    assert len(list_messages(EMAIL)) == 1


def test_concurrent_guesses_get_five_attempts(transactional_db):
    request_code()
    run_concurrently(lambda _: verify_code(get_wrong_code()), 20)
    assert SignInCode.objects.get().failed_attempt_count == 5


@pytest.mark.parametrize(
    ("setting", "email_template", "address_template"),
    [
        ("HOURLY_CODES_PER_EMAIL_AND_CLIENT", EMAIL, "127.0.0.1"),
        ("HOURLY_CODES_PER_EMAIL", EMAIL, "127.0.0.{}"),
        ("HOURLY_CODES_PER_CLIENT", "user{}@sundry.test", "127.0.0.1"),
        ("HOURLY_CODES_PER_CLIENT", "user{}@sundry.test", "::{}"),
    ],
)
def test_hourly_cap_refuses_further_codes(
    settings, clock, setting, email_template, address_template
):
    setattr(settings, setting, 2)
    status_codes = []
    for index in range(1, 4):
        email, address = email_template.format(index), address_template.format(index)
        status_codes.append(request_code(email, REMOTE_ADDR=address).status_code)
        clock.shift(61)
    assert status_codes == [204, 204, 429]


def test_unsent_mail_returns_503_and_uses_no_limit(settings, smtp_server):
    settings.HOURLY_CODES_PER_EMAIL = 1
    settings.EMAIL_PORT = find_free_port()
    assert request_code().status_code == 503
    settings.EMAIL_PORT = smtp_server.port
    assert request_code().status_code == 204


def test_first_sign_in_starts_a_seven_day_trial():
    request_code()
    verify_code(read_code())
    assert (User.objects.get().trial_ends_at - timezone.now()).days == 6


def test_address_gets_no_second_trial_after_deletion(clock):
    request_code()
    verify_code(read_code())
    User.objects.all().delete()
    clock.shift(61)
    request_code()
    verify_code(read_code())
    assert User.objects.get().trial_ends_at is None
