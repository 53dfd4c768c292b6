import base64
import wave
from io import BytesIO

import mido
import numpy as np
import pptx
import pytest
import soundfile
from PIL import ExifTags, Image

from ai.tests.helpers import complete_job
from core.providers import ProviderSettings
from dev.stand_ins.routing import Reply, build_json_reply
from files.tests.helpers import encode_image

MUSIC_INPUT = {"tempoBpm": 120, "durationSec": 16}


@pytest.fixture
def client(create_client, settings, provider):
    settings.IMAGE_PROVIDER = settings.TRANSCRIPTION_PROVIDER = ProviderSettings(
        f"{provider.url}/v1"
    )
    settings.BACKGROUND_PROVIDER = ProviderSettings(provider.url)
    return create_client("pro")


def download_output(client, job):
    return BytesIO(b"".join(client.get(f"/files/{job['outputFileKey']}").streaming_content))


def test_image_arrives_as_b64_json_in_the_chosen_shape(client):
    job = complete_job(client, "image-generator", {"prompt": "A {fox}", "shape": "landscape"})
    assert Image.open(download_output(client, job)).size == (1536, 1024)


def test_image_arrives_by_url(client, provider):
    url_reply = build_json_reply({"data": [{"url": f"{provider.url}/generated/1.jpg"}]})
    provider.scripted_replies.extend([url_reply, Reply([encode_image()])])
    assert complete_job(client, "logo-maker", {"brandName": "Zoë"})["result"]["width"] == 40


def test_image_url_of_another_origin_is_not_fetched(client, provider):
    other_origin = provider.url.replace("127.0.0.1", "localhost")
    provider.scripted_replies.append(build_json_reply({"data": [{"url": f"{other_origin}/1.jpg"}]}))
    assert (
        complete_job(client, "image-generator", {"prompt": "Fox"})["errorCode"] == "output_invalid"
    )
    assert len(provider.requests) == 1


def test_reply_that_is_no_image_fails(client, provider):
    provider.scripted_replies.append(build_json_reply({"data": [{"b64_json": "AAAA"}]}))
    assert (
        complete_job(client, "image-generator", {"prompt": "Fox"})["errorCode"] == "output_invalid"
    )


def test_cutout_has_the_photos_orientation(client):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    job = complete_job(client, "background-remover", {}, encode_image(exif=exif))
    assert Image.open(download_output(client, job)).size == (20, 40)


@pytest.mark.parametrize(
    ("background", "pixel"), [("transparent", (0, 0, 0, 0)), ("#0066DB", (0, 102, 219, 255))]
)
def test_removed_pixels_are_replaced(client, background, pixel):
    photo = BytesIO()
    Image.new("RGB", (40, 20), "red").save(photo, "PNG")
    job = complete_job(client, "background-remover", {"background": background}, photo.getvalue())
    assert Image.open(download_output(client, job)).getpixel((0, 0)) == pixel


def test_recording_is_transcribed(client):
    recording = BytesIO()
    with wave.open(recording, "wb") as writer:
        writer.setparams((1, 2, 8000, 0, "NONE", ""))
        writer.writeframes(bytes(800))
    job = complete_job(client, "speech-to-text", {"splitSentences": True}, recording.getvalue())
    assert job["result"]["transcript"] == "Sample output for a recording.\nIt has 844 bytes."


def test_transcribing_a_text_file_fails(client):
    assert complete_job(client, "speech-to-text", {}, b"text")["errorCode"] == "file_unsupported"


def test_deck_holds_the_titles_and_notes(client):
    job = complete_job(
        client, "presentation-maker", {"topic": "東京 <a:t> план\x07", "slideCount": 3}
    )
    slides = pptx.Presentation(download_output(client, job)).slides
    assert [slide.shapes.title.text for slide in slides] == [
        "東京 <a:t> план",
        "Point 1",
        "Point 2",
    ]
    assert slides[0].notes_slide.notes_text_frame.text == "Welcome everyone."


def test_deck_is_16_by_9(client):
    deck = pptx.Presentation(
        download_output(client, complete_job(client, "presentation-maker", {"topic": "Tea"}))
    )
    assert deck.slide_width / deck.slide_height == pytest.approx(16 / 9)


def test_audio_has_the_requested_length(client):
    job = complete_job(client, "music-composer", MUSIC_INPUT)
    assert soundfile.info(download_output(client, job)).duration == pytest.approx(16, abs=0.5)


def test_audio_starts_with_the_melodys_pitch(client):
    job = complete_job(client, "music-composer", MUSIC_INPUT)
    samples, sample_rate = soundfile.read(download_output(client, job), frames=16_000)
    frequencies = np.fft.rfftfreq(len(samples), 1 / sample_rate)
    assert frequencies[np.abs(np.fft.rfft(samples)).argmax()] == pytest.approx(392, abs=3)


def test_midi_has_the_score_at_the_requested_length(client):
    result = complete_job(client, "music-composer", MUSIC_INPUT)["result"]
    midi = mido.MidiFile(file=BytesIO(base64.b64decode(result["midiBase64"])))
    assert midi.length == pytest.approx(16)
    assert [m.note for m in midi if m.type == "note_on" and m.velocity == 96][:3] == [67, 64, 60]
