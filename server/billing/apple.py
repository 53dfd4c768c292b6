"""Verifies the App Store's signed transactions and notifications against the configured root."""

from collections.abc import Callable
from dataclasses import replace
from datetime import UTC, datetime
from pathlib import Path
from typing import TypeVar

from appstoreserverlibrary.models.AutoRenewStatus import AutoRenewStatus
from appstoreserverlibrary.models.Environment import Environment
from appstoreserverlibrary.models.Status import Status
from appstoreserverlibrary.signed_data_verifier import SignedDataVerifier, VerificationException
from django.conf import settings

from billing.reports import (
    InvalidPurchaseError,
    RenewalReport,
    StoreNotConfiguredError,
    SubscriptionReport,
    get_product_plan_id,
)

STORE = "apple"

Payload = TypeVar("Payload")


def decode_signed_data(decode: Callable[[SignedDataVerifier, str], Payload], jws: str) -> Payload:
    """Return the payload of `jws` from the first accepted environment that verifies it."""
    if not (settings.APPLE_ROOT_CERTIFICATE_PATH and settings.APPLE_APP_ID):
        raise StoreNotConfiguredError("APPLE_ROOT_CERTIFICATE_PATH and APPLE_APP_ID")
    # Never Xcode or LocalTesting: the library checks no signature in those environments.
    environments = [Environment.PRODUCTION]
    if settings.ACCEPT_TEST_PURCHASES:
        environments.append(Environment.SANDBOX)

    for environment in environments:
        verifier = SignedDataVerifier(
            root_certificates=[Path(settings.APPLE_ROOT_CERTIFICATE_PATH).read_bytes()],
            enable_online_checks=False,
            environment=environment,
            bundle_id=settings.STORE_BUNDLE_ID,
            app_apple_id=settings.APPLE_APP_ID,
        )
        try:
            return decode(verifier, jws)
        except VerificationException as error:
            status = error.status
    raise InvalidPurchaseError(f"Apple's signed data failed verification with {status.name}.")


def parse_timestamp(milliseconds: int | None) -> datetime:
    if milliseconds is None:
        raise InvalidPurchaseError("Apple's signed data lacks a required date.")
    return datetime.fromtimestamp(milliseconds / 1000, UTC)


def verify_transaction(jws: str) -> SubscriptionReport:
    transaction = decode_signed_data(SignedDataVerifier.verify_and_decode_signed_transaction, jws)
    return SubscriptionReport(
        store=STORE,
        store_id=str(transaction.originalTransactionId),
        plan_id=get_product_plan_id(transaction.productId),
        account_id=transaction.appAccountToken,
        purchased_at=parse_timestamp(transaction.purchaseDate),
        reported_at=parse_timestamp(transaction.signedDate),
        expires_at=parse_timestamp(transaction.expiresDate),
        is_revoked=bool(transaction.revocationDate or transaction.isUpgraded),
    )


def verify_notification(jws: str) -> SubscriptionReport | None:
    """Return None for a notification without a transaction, such as TEST."""
    data = decode_signed_data(SignedDataVerifier.verify_and_decode_notification, jws).data
    if not (data and data.signedTransactionInfo):
        return None
    report = verify_transaction(data.signedTransactionInfo)
    if not data.signedRenewalInfo:
        return report
    renewal = decode_signed_data(
        SignedDataVerifier.verify_and_decode_renewal_info, data.signedRenewalInfo
    )
    is_in_grace = data.status == Status.BILLING_GRACE_PERIOD
    return replace(
        report,
        renewal=RenewalReport(
            will_renew=renewal.autoRenewStatus == AutoRenewStatus.ON,
            grace_ends_at=parse_timestamp(renewal.gracePeriodExpiresDate) if is_in_grace else None,
        ),
    )
