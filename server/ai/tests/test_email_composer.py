import pytest

from ai.tests.helpers import EMAIL_INPUT, complete_job, get_last_prompt_data
from dev.stand_ins.chat import build_stream_reply, build_text_reply, encode_delta, encode_event
from dev.stand_ins.routing import build_json_reply

EMAIL_TEXT = "Subject: The tap\n\nHello"
REPLIES = {
    "plain": [build_text_reply(EMAIL_TEXT)],
    "bold label": [build_text_reply("**Subject:** The tap\r\n\r\nHello")],
    "inline reasoning": [build_text_reply(f"<think>Hmm</think>\n{EMAIL_TEXT}")],
    "429 with Retry-After": [
        build_json_reply({}, 429, {"Retry-After": "0"}),
        build_text_reply(EMAIL_TEXT),
    ],
    "reasoning field, ping and usage": [
        build_stream_reply(
            [
                b": ping\n\n",
                encode_delta(reasoning_content="Hmm"),
                encode_delta("stop", content=EMAIL_TEXT),
                encode_event({"choices": [], "usage": {}}),
            ]
        )
    ],
}


@pytest.mark.parametrize("replies", REPLIES.values(), ids=REPLIES)
def test_result_has_subject_and_body(client, provider, replies):
    provider.scripted_replies.extend(replies)
    assert complete_job(client)["result"] == {"subject": "The tap", "body": "Hello"}


def test_user_text_reaches_the_model_as_json_data(client, provider):
    complete_job(client)
    assert get_last_prompt_data(provider)["instructions"] == EMAIL_INPUT["instructions"]


def test_attachment_text_reaches_the_model(client, provider):
    complete_job(client, file=b"Earlier message")
    assert get_last_prompt_data(provider)["document"] == "Earlier message"
