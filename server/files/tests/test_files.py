from datetime import timedelta
from io import BytesIO

import pytest
from django.utils import timezone
from PIL import ExifTags, Image

from files.services import delete_expired_files
from files.tests.helpers import encode_image, upload_file

TEN_MEGABYTES = 10 * 1024 * 1024


def upload_and_download(client, content):
    file_key = upload_file(client, content).json()["fileKey"]
    return b"".join(client.get(f"/files/{file_key}").streaming_content)


def build_photo():
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.Base.Make] = "private-marker"
    return encode_image(exif=exif, comment="private-marker")


def test_download_returns_the_uploaded_bytes(client):
    assert upload_and_download(client, "Grüße".encode()) == "Grüße".encode()


@pytest.mark.parametrize(
    ("size", "status_code"),
    [(TEN_MEGABYTES, 201), (TEN_MEGABYTES + 1, 413), (2 * TEN_MEGABYTES, 413)],
)
def test_size_limit_is_ten_megabytes(client, size, status_code):
    assert upload_file(client, b"a" * size).status_code == status_code


def test_another_users_file_returns_404(client, create_client):
    file_key = upload_file(client, b"private").json()["fileKey"]
    assert create_client().get(f"/files/{file_key}").status_code == 404


def test_image_metadata_is_stripped(client):
    assert b"private-marker" not in upload_and_download(client, build_photo())


def test_image_is_turned_upright(client):
    assert Image.open(BytesIO(upload_and_download(client, build_photo()))).size == (20, 40)


def test_image_with_too_many_pixels_is_refused(client):
    content = encode_image((8000, 8000), "PNG", "1")
    assert upload_file(client, content).json()["code"] == "image_too_large"


def test_damaged_image_is_refused(client):
    assert upload_file(client, encode_image()[:100]).json()["code"] == "image_unreadable"


def test_quota_refuses_further_uploads(client, settings):
    settings.FILE_QUOTA_BYTES = 150_000
    upload_file(client, b"a" * 100_000)
    assert upload_file(client, b"a" * 100_000).json()["code"] == "storage_full"


def test_expired_file_is_removed_from_storage(client, transactional_db, time_machine, tmp_path):
    upload_file(client, b"content")
    time_machine.move_to(timezone.now() + timedelta(hours=23, minutes=1))
    delete_expired_files()
    assert not [path for path in tmp_path.rglob("*") if path.is_file()]
