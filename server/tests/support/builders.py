from io import BytesIO

from PIL import Image


def build_book(**overrides):
    return {
        "title": "Salt Roads",
        "authors": ["N. Okoye"],
        "isbn13": "9780000000017",
        "status": "wishlist",
        **overrides,
    }


def build_image(image_format="PNG", size=(40, 20), mode="RGB", **save_options):
    output = BytesIO()
    Image.new(mode, size).save(output, image_format, **save_options)
    return output.getvalue()
