import zlib

import pytest

from speed_test import views

REQUESTS = [
    ("get", "/speed-test/ping"),
    ("get", "/speed-test/download?bytes=1"),
    ("post", "/speed-test/upload"),
]


@pytest.fixture
def client(create_client):
    return create_client("starter")


def test_download_has_the_requested_size(client):
    assert len(client.get("/speed-test/download?bytes=70000").content) == 70000


def test_download_is_incompressible(client):
    content = client.get("/speed-test/download?bytes=70000").content
    assert len(zlib.compress(content)) >= len(content)


@pytest.mark.parametrize("byte_count", [0, views.MAX_DOWNLOAD_BYTES + 1, "x"])
def test_download_outside_the_bounds_returns_400(client, byte_count):
    assert client.get(f"/speed-test/download?bytes={byte_count}").status_code == 400


def test_upload_reports_the_received_bytes(client):
    response = client.post(
        "/speed-test/upload", bytes(600_000), content_type="multipart/form-data; boundary=x"
    )
    assert response.json() == {"receivedBytes": 600_000}


def test_ping_is_not_cacheable(client):
    assert "no-store" in client.get("/speed-test/ping").headers["Cache-Control"]


@pytest.mark.parametrize(("method", "url"), REQUESTS[1:])
def test_request_above_the_hourly_limit_returns_429(client, monkeypatch, method, url):
    monkeypatch.setattr(views, "HOURLY_REQUESTS_PER_ENDPOINT", 1)
    assert [getattr(client, method)(url).status_code for _ in range(2)] == [200, 429]


@pytest.mark.parametrize(("method", "url"), REQUESTS)
def test_free_plan_is_refused(create_client, method, url):
    assert getattr(create_client("free"), method)(url).json()["code"] == "plan_required"


@pytest.mark.parametrize(("method", "url"), REQUESTS)
def test_guest_returns_401(guest_client, method, url):
    assert getattr(guest_client, method)(url).status_code == 401
