from io import BytesIO

import docx
from docx.shared import Mm, Pt, RGBColor

from documents.blocks import BLOCK_STYLES, MARGIN_MM, PAGE_SIZES_MM, Block

# Word's own styles, which applicant tracking systems recognize.
WORD_STYLES = {
    "title": "Title",
    "heading": "Heading 1",
    "subheading": "Heading 2",
    "bullet": "List Bullet",
}


def render_docx(blocks: list[Block], page_size: str) -> bytes:
    document = docx.Document()
    document.core_properties.author = document.core_properties.comments = ""
    section = document.sections[0]
    section.page_width, section.page_height = map(Mm, PAGE_SIZES_MM[page_size])
    section.left_margin = section.right_margin = Mm(MARGIN_MM)
    section.top_margin = section.bottom_margin = Mm(MARGIN_MM)

    for block in blocks:
        style = BLOCK_STYLES[block.type]
        paragraph = document.add_paragraph(style=WORD_STYLES.get(block.type))
        paragraph.paragraph_format.space_before = Pt(style.space_before_points)
        paragraph.paragraph_format.space_after = Pt(0)
        font = paragraph.add_run(block.text).font
        font.name, font.size, font.bold = "Calibri", Pt(style.size_points), style.is_bold
        font.color.rgb = RGBColor(*style.color)
    output = BytesIO()
    document.save(output)
    return output.getvalue()
