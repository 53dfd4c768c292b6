from io import BytesIO

import docx
import pypdfium2
import pytest


def render_text(client, file_format, text):
    blocks = [{"type": "title", "text": "Résumé"}, {"type": "bullet", "text": text}]
    return client.post("/documents", {"format": file_format, "blocks": blocks})


def read_pdf_text(content):
    return "".join(
        page.get_textpage().get_text_bounded() for page in pypdfium2.PdfDocument(content)
    )


@pytest.mark.parametrize(
    "text", ["Łódź Привет Ελλάδα", "東京で働く", "안녕하세요", "<b>**{nb}**</b>"]
)
def test_pdf_holds_the_text_as_typed(client, text):
    assert text in read_pdf_text(render_text(client, "pdf", text).content)


@pytest.mark.parametrize("text", ["שלום", "مرحبا"])
def test_pdf_holds_right_to_left_letters(client, text):
    assert set(text) <= set(read_pdf_text(render_text(client, "pdf", text).content))


def test_long_pdf_continues_on_further_pages(client):
    assert read_pdf_text(render_text(client, "pdf", "word " * 3000).content).count("word") == 3000


def test_pdf_refuses_a_character_without_a_font(client):
    assert render_text(client, "pdf", "ሰላም").json()["code"] == "character_unsupported"


def test_docx_holds_the_text_without_control_characters(client):
    document = docx.Document(BytesIO(render_text(client, "docx", "ሰላም\x07 <w:p> 東京").content))
    assert [paragraph.text for paragraph in document.paragraphs] == ["Résumé", "ሰላም <w:p> 東京"]


def test_oversized_document_is_refused(client):
    assert render_text(client, "pdf", "a" * 30_000).status_code == 400
