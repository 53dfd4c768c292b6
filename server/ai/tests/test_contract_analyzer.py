import json
from io import BytesIO

import docx
import pytest
from fpdf import FPDF

from ai.tests.helpers import complete_job, get_last_prompt_data, post_job
from dev.stand_ins.chat import build_text_reply
from files.tests.helpers import encode_image

CLAUSE_TEXT = "This lease renews for twelve months."


@pytest.fixture
def client(create_client):
    return create_client("pro")


def build_pdf(password=None, scanned_page_count=0):
    pdf = FPDF()
    pdf.add_page()
    pdf.set_font("Helvetica")
    pdf.cell(text=CLAUSE_TEXT)
    for _ in range(scanned_page_count):
        pdf.add_page()
        pdf.image(BytesIO(encode_image()))
    if password:
        pdf.set_encryption(owner_password=password, user_password=password)
    return bytes(pdf.output())


def build_docx_with_table():
    document = docx.Document()
    document.add_table(1, 1).cell(0, 0).text = CLAUSE_TEXT
    output = BytesIO()
    document.save(output)
    return output.getvalue()


def analyze_with_quotes(client, provider, text, quotes):
    clauses = [
        {"title": "T", "risk": "low", "quote": quote, "explanation": "E"} for quote in quotes
    ]
    answer = json.dumps({"title": "Lease", "summary": "S", "clauses": clauses})
    provider.scripted_replies.append(build_text_reply(answer))
    return complete_job(client, "contract-analyzer", {"text": text})


READABLE_FILES = {
    "pdf": build_pdf(),
    "docx": build_docx_with_table(),
    "text with BOM": CLAUSE_TEXT.encode("utf-8-sig"),
}


@pytest.mark.parametrize("file", READABLE_FILES.values(), ids=READABLE_FILES)
def test_quote_comes_from_the_file(client, file):
    job = complete_job(client, "contract-analyzer", {}, file)
    assert job["result"]["clauses"][0]["quote"] == CLAUSE_TEXT


@pytest.mark.parametrize(
    "file", [encode_image(), build_pdf(scanned_page_count=1)], ids=["photo", "scan"]
)
def test_image_is_transcribed_first(client, provider, file):
    provider.scripted_replies.append(build_text_reply("Transcribed clause."))
    complete_job(client, "contract-analyzer", {}, file)
    assert "Transcribed clause." in get_last_prompt_data(provider)["document"]


REFUSED_FILES = {
    "file_encrypted": build_pdf(password="secret"),
    "file_damaged": build_pdf()[:200],
    "file_not_utf8": "Grüße".encode("cp1252"),
    "file_without_text": b"  \n",
    "file_unsupported": b"{\\rtf1 Lease}",
    "too_many_scanned_pages": build_pdf(scanned_page_count=7),
    "input_too_long": b"word " * 20_000,
}


@pytest.mark.parametrize("error_code", REFUSED_FILES)
def test_unreadable_file_names_its_cause(client, error_code):
    job = complete_job(client, "contract-analyzer", {}, REFUSED_FILES[error_code])
    assert job["errorCode"] == error_code


def test_request_without_a_contract_returns_400(client):
    assert post_job(client, "contract-analyzer", {}).status_code == 400


def test_quote_matches_across_line_breaks_and_typography(client, provider):
    job = analyze_with_quotes(
        client, provider, "The “Ten-\nant” pays\nall", ['The "Tenant" pays all']
    )
    assert len(job["result"]["clauses"]) == 1


def test_invented_quote_is_left_out_and_counted(client, provider):
    result = analyze_with_quotes(client, provider, CLAUSE_TEXT, ["renews", "invented"])["result"]
    assert (len(result["clauses"]), result["unverifiedClauseCount"]) == (1, 1)


def test_review_with_only_invented_quotes_fails(client, provider):
    job = analyze_with_quotes(client, provider, CLAUSE_TEXT, ["invented"])
    assert job["errorCode"] == "output_invalid"


def test_answer_outside_the_schema_fails(client, provider):
    provider.scripted_replies.append(build_text_reply('{"summary": 1}'))
    job = complete_job(client, "contract-analyzer", {"text": CLAUSE_TEXT})
    assert job["errorCode"] == "output_invalid"
