import re

# XML 1.0, and so DOCX and PPTX, cannot hold these.
CONTROL_CHARACTER_PATTERN = re.compile(r"[\x00-\x08\x0b\x0c\x0e-\x1f\ufffe\uffff]")


def remove_control_characters(text: str) -> str:
    return CONTROL_CHARACTER_PATTERN.sub("", text)
