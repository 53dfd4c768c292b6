import unicodedata
from functools import cache
from pathlib import Path

from fontTools.ttLib import TTFont
from fpdf import FPDF

from core.errors import ApiError
from documents.blocks import BLOCK_STYLES, MARGIN_MM, PAGE_SIZES_MM, Block

FONT_DIRECTORY = Path(__file__).with_name("fonts")
BASE_FONT = "NotoSans-Regular.ttf"
FALLBACK_FONTS = [
    "NotoSansArabic-Regular.ttf",
    "NotoSansHebrew-Regular.ttf",
    "NotoSansDevanagari-Regular.ttf",
    "NotoSansThai-Regular.ttf",
    "wqy-microhei.ttc",
]
MM_PER_POINT = 25.4 / 72
LINE_HEIGHT_RATIO = 1.4
BULLET_INDENT_MM = 5


@cache
def get_code_points(font_name: str) -> frozenset[int]:
    return frozenset(TTFont(FONT_DIRECTORY / font_name, fontNumber=0).getBestCmap())


def select_fallback_fonts(text: str) -> list[str]:
    """Return only the fonts that `text` needs, since fpdf2 parses each one per document."""
    missing = {ord(c) for c in text if not c.isspace() and unicodedata.category(c) != "Cf"}
    missing -= get_code_points(BASE_FONT)
    font_names = []
    for font_name in FALLBACK_FONTS:
        if missing and missing & get_code_points(font_name):
            font_names.append(font_name)
            missing -= get_code_points(font_name)
    if missing:
        raise ApiError(400, "character_unsupported", f"No PDF font has U+{min(missing):04X}.")
    return font_names


def is_right_to_left(text: str) -> bool:
    directions = (unicodedata.bidirectional(character) for character in text)
    return next((d for d in directions if d in {"L", "R", "AL"}), "L") != "L"


def render_pdf(blocks: list[Block], page_size: str) -> bytes:
    pdf = FPDF(format=PAGE_SIZES_MM[page_size])
    pdf.set_margin(MARGIN_MM)
    # Otherwise fpdf2 would replace "{nb}" in the user's text with the page count.
    pdf.alias_nb_pages("")
    pdf.add_font("base", fname=FONT_DIRECTORY / BASE_FONT)
    pdf.add_font("base", "B", FONT_DIRECTORY / "NotoSans-Bold.ttf")
    fallback_fonts = select_fallback_fonts("".join(block.text for block in blocks))
    for font_name in fallback_fonts:
        pdf.add_font(font_name, fname=FONT_DIRECTORY / font_name)
    pdf.set_fallback_fonts(fallback_fonts, exact_match=False)
    pdf.set_text_shaping(bool(fallback_fonts))
    pdf.add_page()

    for block in blocks:
        style = BLOCK_STYLES[block.type]
        line_height = style.size_points * MM_PER_POINT * LINE_HEIGHT_RATIO
        pdf.set_font("base", "B" if style.is_bold else "", style.size_points)
        pdf.set_text_color(*style.color)
        pdf.ln(style.space_before_points * MM_PER_POINT)
        # A heading never ends a page.
        if style.is_bold and pdf.will_page_break(3 * line_height):
            pdf.add_page()
        text, is_rtl = block.text.expandtabs(4), is_right_to_left(block.text)
        if block.type == "bullet" and is_rtl:
            text = f"• {text}"
        elif block.type == "bullet":
            pdf.cell(BULLET_INDENT_MM, line_height, "•")
        pdf.multi_cell(0, line_height, text, align="R" if is_rtl else "L", new_x="LMARGIN")
    return bytes(pdf.output())
