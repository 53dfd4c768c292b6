from dataclasses import dataclass
from typing import Literal

BlockType = Literal["title", "heading", "subheading", "detail", "paragraph", "bullet"]


@dataclass(frozen=True)
class Block:
    """One paragraph of a document. `text` is never markup."""

    type: BlockType
    text: str


@dataclass(frozen=True)
class BlockStyle:
    size_points: float
    space_before_points: float
    is_bold: bool = False
    color: tuple[int, int, int] = (17, 17, 20)


BLOCK_STYLES: dict[BlockType, BlockStyle] = {
    "title": BlockStyle(22, 0, is_bold=True),
    "heading": BlockStyle(12, 16, is_bold=True, color=(0, 82, 176)),
    "subheading": BlockStyle(11, 8, is_bold=True),
    "detail": BlockStyle(9.5, 1, color=(102, 102, 107)),
    "paragraph": BlockStyle(10.5, 9),
    "bullet": BlockStyle(10.5, 2),
}
PAGE_SIZES_MM = {"a4": (210, 297), "letter": (215.9, 279.4)}
MARGIN_MM = 20
