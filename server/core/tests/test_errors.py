def test_health_is_public(guest_client):
    assert guest_client.get("/health").json() == {"status": "ok"}


def test_unknown_path_returns_the_error_format(guest_client):
    assert guest_client.get("/missing").json()["code"] == "not_found"


def test_deeply_nested_json_returns_400(guest_client):
    response = guest_client.post("/auth/code", "[" * 100_000, content_type="application/json")
    assert response.status_code == 400


def test_nested_field_error_has_a_dotted_path(client):
    response = client.post("/ai/jobs", {"miniAppId": "email-composer", "input": {}})
    assert list(response.json()["fields"]) == ["input.instructions"]
