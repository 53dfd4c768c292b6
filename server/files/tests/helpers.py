from io import BytesIO

from django.core.files.uploadedfile import SimpleUploadedFile
from PIL import Image


def upload_file(client, content):
    return client.post(
        "/files", {"file": SimpleUploadedFile("upload", content)}, format="multipart"
    )


def encode_image(size=(40, 20), image_format="JPEG", mode="RGB", **options):
    output = BytesIO()
    Image.new(mode, size).save(output, image_format, **options)
    return output.getvalue()
