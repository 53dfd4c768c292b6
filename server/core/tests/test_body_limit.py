from asgiref.sync import async_to_sync

from config.asgi import application


def test_asgi_stops_reading_an_endless_body_at_the_limit():
    received_chunk_count = 0
    sent_messages = []

    async def receive():
        nonlocal received_chunk_count
        received_chunk_count += 1
        return {"type": "http.request", "body": bytes(1024 * 1024), "more_body": True}

    async def send(message):
        sent_messages.append(message)

    scope = {"type": "http", "method": "POST", "path": "/files", "headers": []}
    async_to_sync(application)(scope, receive, send)

    assert sent_messages[0]["status"] == 413
    assert received_chunk_count == 11
