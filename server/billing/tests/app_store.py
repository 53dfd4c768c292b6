"""Signs data as the App Store does, with a certificate chain that is made on the spot."""

import base64
from datetime import timedelta

import jwt
from cryptography import x509
from cryptography.hazmat.primitives import hashes
from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.serialization import Encoding
from django.utils import timezone

APP_ID = 1234567890
INTERMEDIATE_OID = "1.2.840.113635.100.6.2.1"
LEAF_OID = "1.2.840.113635.100.6.11.1"


def get_timestamp(**offset):
    return int((timezone.now() + timedelta(**offset)).timestamp() * 1000)


def create_certificate(name, issuer=None, *, is_authority, marker_oid=None):
    """`issuer` and the result are pairs of a certificate and its private key."""
    key = ec.generate_private_key(ec.SECP256R1())
    subject = x509.Name.from_rfc4514_string(f"CN={name}")
    issuer_name, issuer_key = (issuer[0].subject, issuer[1]) if issuer else (subject, key)
    key_usage = x509.KeyUsage(
        digital_signature=True,
        content_commitment=False,
        key_encipherment=False,
        data_encipherment=False,
        key_agreement=False,
        key_cert_sign=is_authority,
        crl_sign=is_authority,
        encipher_only=False,
        decipher_only=False,
    )
    builder = (
        x509.CertificateBuilder()
        .subject_name(subject)
        .issuer_name(issuer_name)
        .public_key(key.public_key())
        .serial_number(x509.random_serial_number())
        .not_valid_before(timezone.now() - timedelta(days=365))
        .not_valid_after(timezone.now() + timedelta(days=365))
        .add_extension(x509.BasicConstraints(ca=is_authority, path_length=None), critical=True)
        .add_extension(key_usage, critical=True)
        .add_extension(x509.SubjectKeyIdentifier.from_public_key(key.public_key()), critical=False)
        .add_extension(
            x509.AuthorityKeyIdentifier.from_issuer_public_key(issuer_key.public_key()),
            critical=False,
        )
    )
    if marker_oid:
        marker = x509.UnrecognizedExtension(x509.ObjectIdentifier(marker_oid), b"\x05\x00")
        builder = builder.add_extension(marker, critical=False)
    return builder.sign(issuer_key, hashes.SHA256()), key


class FakeAppStore:
    def __init__(self, leaf_oid=LEAF_OID, root=None):
        self.root = root or create_certificate("Root", is_authority=True)
        intermediate = create_certificate(
            "Intermediate", self.root, is_authority=True, marker_oid=INTERMEDIATE_OID
        )
        leaf = create_certificate("Leaf", intermediate, is_authority=False, marker_oid=leaf_oid)
        self.signing_key = leaf[1]
        self.chain = [
            pair[0].public_bytes(Encoding.DER) for pair in (leaf, intermediate, self.root)
        ]
        self.purchase_timestamp = get_timestamp(minutes=-1)
        self.expiry_timestamp = get_timestamp(days=30)

    def sign_payload(self, payload):
        x5c = [base64.b64encode(certificate).decode() for certificate in self.chain]
        payload = {"signedDate": get_timestamp(), "environment": "Production", **payload}
        return jwt.encode(payload, self.signing_key, "ES256", headers={"x5c": x5c})

    def sign_transaction(self, user, plan_id="pro", **overrides):
        return self.sign_payload(
            {
                "originalTransactionId": "1000",
                "bundleId": "app.sundry",
                "productId": f"app.sundry.{plan_id}.monthly",
                "appAccountToken": str(user.id),
                "purchaseDate": self.purchase_timestamp,
                "expiresDate": self.expiry_timestamp,
                **overrides,
            }
        )

    def sign_notification(self, notification_type, transaction=None, status=1, **renewal):
        data = {"bundleId": "app.sundry", "appAppleId": APP_ID, "environment": "Production"}
        if transaction:
            data["status"] = status
            data["signedTransactionInfo"] = transaction
            data["signedRenewalInfo"] = self.sign_payload({"autoRenewStatus": 1, **renewal})
        return self.sign_payload({"notificationType": notification_type, "data": data})
