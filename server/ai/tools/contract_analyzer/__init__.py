import re
import unicodedata
from typing import Literal

from pydantic import Field

from ai.errors import JobError, JobErrorCode
from ai.inputs import TextOrFileSerializer, build_optional_text
from ai.tool import ResultModel, Tool, ToolContext, ToolOutput, read_prompt

PROMPT = read_prompt(__file__)
RISK_ORDER = ["high", "medium", "low"]
# Line wrapping, hyphenation and typographic quotes differ between a document and a quote of it.
LAYOUT_CHARACTER_PATTERN = re.compile(r"[\s\x02\u00ad\ufffe\u2010-\u2015\u2018-\u201f«»\"'-]")


class ContractAnalyzerInputSerializer(TextOrFileSerializer):
    role = build_optional_text(100)
    concerns = build_optional_text(1000)


class ContractClause(ResultModel):
    title: str = Field(min_length=1)
    risk: Literal["high", "medium", "low"]
    quote: str
    explanation: str = Field(min_length=1)


class ContractReview(ResultModel):
    title: str = Field(min_length=1)
    summary: str = Field(min_length=1)
    clauses: list[ContractClause]


class ContractAnalyzerResult(ContractReview):
    page_count: int | None
    # The number of clauses left out because their quote is not in the document.
    unverified_clause_count: int


def normalize_quote(text: str) -> str:
    return (
        LAYOUT_CHARACTER_PATTERN.sub("", unicodedata.normalize("NFKC", text)).strip(".").casefold()
    )


def select_verified_clauses(clauses: list[ContractClause], text: str) -> list[ContractClause]:
    normalized_text = normalize_quote(text)
    return [c for c in clauses if (quote := normalize_quote(c.quote)) and quote in normalized_text]


def analyze_contract(context: ToolContext) -> ToolOutput:
    document = context.read_text_or_document()
    data = {
        "role": context.input["role"],
        "concerns": context.input["concerns"],
        "document": document.text,
    }
    review = context.generate_object(PROMPT, data, ContractReview)
    clauses = select_verified_clauses(review.clauses, document.text)
    if review.clauses and not clauses:
        raise JobError(JobErrorCode.OUTPUT_INVALID)
    result = ContractAnalyzerResult(
        title=review.title,
        summary=review.summary,
        clauses=sorted(clauses, key=lambda clause: RISK_ORDER.index(clause.risk)),
        page_count=document.page_count,
        unverified_clause_count=len(review.clauses) - len(clauses),
    )
    return ToolOutput(review.summary, result)


tool = Tool(
    "contract-analyzer", ContractAnalyzerInputSerializer, ContractAnalyzerResult, analyze_contract
)
