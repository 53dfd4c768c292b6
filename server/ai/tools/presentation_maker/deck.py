from io import BytesIO
from typing import Annotated, Any

from pptx import Presentation
from pptx.dml.color import RGBColor
from pptx.enum.text import PP_ALIGN
from pptx.util import Inches, Pt
from pydantic import Field

from ai.tool import ResultModel
from core.text import remove_control_characters

PPTX_CONTENT_TYPE = "application/vnd.openxmlformats-officedocument.presentationml.presentation"
WIDTH_INCHES, HEIGHT_INCHES, MARGIN_INCHES = 40 / 3, 7.5, 0.9


class Slide(ResultModel):
    title: str = Field(min_length=1, max_length=120)
    bullets: list[Annotated[str, Field(max_length=160)]] = Field(max_length=6)
    notes: str


class SlideTheme(ResultModel):
    background: str
    title: str
    text: str


def parse_color(color: str) -> RGBColor:
    return RGBColor.from_string(color.removeprefix("#"))


def fill_placeholder(
    shape: Any, lines: list[str], *, top: float, height: float, size: int, color: str
) -> None:
    """`top` and `height` are in inches. The stock layouts are 4:3, so each shape is positioned."""
    shape.left, shape.width = Inches(MARGIN_INCHES), Inches(WIDTH_INCHES - 2 * MARGIN_INCHES)
    shape.top, shape.height = Inches(top), Inches(height)
    shape.text_frame.text = remove_control_characters("\n".join(lines))
    for paragraph in shape.text_frame.paragraphs:
        paragraph.alignment = PP_ALIGN.LEFT
        for run in paragraph.runs:
            run.font.size, run.font.color.rgb = Pt(size), parse_color(color)


def render_deck(slides: list[Slide], theme: SlideTheme) -> bytes:
    deck = Presentation()
    deck.slide_width, deck.slide_height = Inches(WIDTH_INCHES), Inches(HEIGHT_INCHES)
    deck.core_properties.last_modified_by = deck.core_properties.comments = ""
    for index, slide in enumerate(slides):
        page = deck.slides.add_slide(deck.slide_layouts[min(index, 1)])
        page.background.fill.solid()
        page.background.fill.fore_color.rgb = parse_color(theme.background)
        title, body = page.placeholders
        if index == 0:
            fill_placeholder(title, [slide.title], top=2, height=2, size=48, color=theme.title)
            fill_placeholder(body, slide.bullets, top=4.1, height=2.4, size=24, color=theme.text)
        else:
            fill_placeholder(title, [slide.title], top=0.5, height=1.3, size=34, color=theme.title)
            fill_placeholder(body, slide.bullets, top=2, height=5, size=24, color=theme.text)
        page.notes_slide.notes_text_frame.text = remove_control_characters(slide.notes)
    output = BytesIO()
    deck.save(output)
    return output.getvalue()
