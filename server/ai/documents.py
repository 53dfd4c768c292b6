"""Extracts the text of an attachment. Photos and scanned pages are read by the chat model."""

import re
import zipfile
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass
from io import BytesIO
from pathlib import Path

import pypdfium2
from django.conf import settings
from docx.oxml import parse_xml
from docx.oxml.ns import qn
from lxml.etree import XMLSyntaxError
from PIL import Image

from ai.chat import ChatRequest, complete_chat
from ai.errors import JobError, JobErrorCode
from core.http import Deadline
from files.models import StoredFile

MAX_SCANNED_PAGE_COUNT = 6
# A scan may carry a stamped header or page number as real text.
MIN_TEXT_PAGE_CHARACTERS = 80
MAX_IMAGE_EDGE_PIXELS = 2000
MAX_DOCX_XML_BYTES = 30 * 1024 * 1024
DOCX_TEXT_PART_PATTERN = re.compile(r"word/(document|footnotes|endnotes|header|footer)\d*\.xml")
TRANSCRIPTION_PROMPT = (Path(__file__).parent / "prompts" / "transcribe_image.md").read_text()
NO_TEXT_MARKER = "NO_TEXT"


@dataclass(frozen=True)
class Document:
    text: str
    page_count: int | None = None


def encode_jpeg(image: Image.Image) -> bytes:
    """Return `image` on white, scaled to what a vision model accepts."""
    image.thumbnail((MAX_IMAGE_EDGE_PIXELS, MAX_IMAGE_EDGE_PIXELS))
    background = Image.new("RGBA", image.size, "white")
    output = BytesIO()
    Image.alpha_composite(background, image.convert("RGBA")).convert("RGB").save(output, "JPEG")
    return output.getvalue()


def encode_stored_image(file: StoredFile) -> bytes:
    return encode_jpeg(Image.open(BytesIO(file.read_bytes())))


def transcribe_image(jpeg_image: bytes, deadline: Deadline) -> str:
    request = ChatRequest(TRANSCRIPTION_PROMPT, "Transcribe this image.", [jpeg_image])
    text = complete_chat(request, deadline=deadline)
    return "" if text == NO_TEXT_MARKER else text


def extract_pdf(content: bytes, deadline: Deadline) -> Document:
    page_texts: list[str] = []
    scans_by_page_index: dict[int, bytes] = {}
    try:
        pdf = pypdfium2.PdfDocument(content)
        pdf.init_forms()
        for page_index in range(len(pdf)):
            if pdf.formenv:
                # Flattening turns filled-in form values into text, visible after a page reload.
                pdf[page_index].flatten()
            page = pdf[page_index]
            text = page.get_textpage().get_text_bounded()
            page_texts.append(text)
            if sum(map(len, page_texts)) > settings.CHAT_MAX_INPUT_CHARACTERS:
                raise JobError(JobErrorCode.INPUT_TOO_LONG)
            images = page.get_objects(filter=[pypdfium2.raw.FPDF_PAGEOBJ_IMAGE])
            if len(text.strip()) < MIN_TEXT_PAGE_CHARACTERS and next(images, None):
                if len(scans_by_page_index) == MAX_SCANNED_PAGE_COUNT:
                    raise JobError(JobErrorCode.TOO_MANY_SCANNED_PAGES)
                bitmap = page.render(scale=MAX_IMAGE_EDGE_PIXELS / max(page.get_size()))
                scans_by_page_index[page_index] = encode_jpeg(bitmap.to_pil())
    except pypdfium2.PdfiumError as error:
        if error.err_code == pypdfium2.raw.FPDF_ERR_PASSWORD:
            raise JobError(JobErrorCode.FILE_ENCRYPTED) from error
        raise JobError(JobErrorCode.FILE_DAMAGED) from error

    with ThreadPoolExecutor(MAX_SCANNED_PAGE_COUNT) as executor:
        texts = executor.map(lambda s: transcribe_image(s, deadline), scans_by_page_index.values())
        for page_index, text in zip(scans_by_page_index, texts, strict=True):
            page_texts[page_index] = text
    return Document("\n\n".join(page_texts), len(page_texts))


def extract_docx(content: bytes) -> Document:
    """Read the XML parts, since python-docx's paragraphs omit footnotes and tracked insertions."""
    separator_by_tag = {
        qn("w:p"): "\n",
        qn("w:br"): "\n",
        qn("w:tab"): " ",
        qn("w:noBreakHyphen"): "-",
    }
    try:
        archive = zipfile.ZipFile(BytesIO(content))
        parts = [i for i in archive.infolist() if DOCX_TEXT_PART_PATTERN.fullmatch(i.filename)]
        if not parts:
            raise JobError(JobErrorCode.FILE_UNSUPPORTED)
        if sum(part.file_size for part in parts) > MAX_DOCX_XML_BYTES:
            raise JobError(JobErrorCode.INPUT_TOO_LONG)
        fragments = [
            separator_by_tag.get(element.tag) or element.text or ""
            for part in sorted(parts, key=lambda part: part.filename)
            for element in parse_xml(archive.read(part)).iter(qn("w:t"), *separator_by_tag)
        ]
    except (zipfile.BadZipFile, XMLSyntaxError) as error:
        raise JobError(JobErrorCode.FILE_DAMAGED) from error
    return Document("".join(fragments))


def extract_plain_text(content: bytes) -> Document:
    try:
        text = content.decode("utf-8-sig")
    except UnicodeDecodeError as error:
        raise JobError(JobErrorCode.FILE_NOT_UTF8) from error
    if "\0" in text:
        raise JobError(JobErrorCode.FILE_UNSUPPORTED)
    return Document(text)


def extract_document(file: StoredFile, deadline: Deadline) -> Document:
    content = file.read_bytes()
    if file.content_type == "application/pdf":
        document = extract_pdf(content, deadline)
    elif file.content_type.startswith("image/"):
        document = Document(transcribe_image(encode_stored_image(file), deadline))
    elif content.startswith(b"PK\x03\x04"):
        document = extract_docx(content)
    elif file.content_type == "application/octet-stream":
        document = extract_plain_text(content)
    else:
        raise JobError(JobErrorCode.FILE_UNSUPPORTED)
    if not document.text.strip():
        raise JobError(JobErrorCode.FILE_WITHOUT_TEXT)
    return document
