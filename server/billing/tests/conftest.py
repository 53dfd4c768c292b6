import pytest

from billing.tests.app_store import APP_ID, FakeAppStore


@pytest.fixture
def app_store(settings, tmp_path):
    store = FakeAppStore()
    root_path = tmp_path / "root.cer"
    root_path.write_bytes(store.chain[-1])
    settings.APPLE_ROOT_CERTIFICATE_PATH = str(root_path)
    settings.APPLE_APP_ID = APP_ID
    settings.ACCEPT_TEST_PURCHASES = False
    return store
