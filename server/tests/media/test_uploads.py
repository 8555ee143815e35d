import re
from io import BytesIO
from unittest.mock import patch

import pytest
from PIL import ExifTags, Image
from PIL.PngImagePlugin import PngInfo

from foxleaf.media.schemas import MAX_UPLOAD_BODY_BYTES
from tests.support.api import get_error, upload_image
from tests.support.builders import build_image

PRIVATE_TEXT = "private metadata"


def build_exif(tag, value):
    exif = Image.Exif()
    exif[tag] = value
    return exif


def build_png_text(text):
    info = PngInfo()
    info.add_text("Comment", text)
    return info


@pytest.fixture
def upload_and_download(client, owner):
    return lambda content: client.get(upload_image(owner, content).json["url"])


@pytest.mark.parametrize(
    ("image_format", "mode", "expected_mimetype"),
    [("PNG", "RGB", "image/png"), ("PNG", "P", "image/png"), ("JPEG", "CMYK", "image/jpeg")],
)
def test_serves_the_image_without_a_token(
    upload_and_download, image_format, mode, expected_mimetype
):
    response = upload_and_download(build_image(image_format, size=(40, 20), mode=mode))

    assert response.mimetype == expected_mimetype
    assert Image.open(BytesIO(response.data)).size == (40, 20)


def test_keeps_transparency(upload_and_download):
    response = upload_and_download(build_image(mode="RGBA"))

    assert Image.open(BytesIO(response.data)).getpixel((0, 0)) == (0, 0, 0, 0)


def test_url_is_random_and_ignores_the_uploaded_file_name(owner):
    url = upload_image(owner, build_image(), file_name="../card.html").json["url"]

    assert re.fullmatch(r"https://foxleaf\.example\.com/images/[0-9a-f]{32}\.png", url)


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(
            build_image("JPEG", exif=build_exif(ExifTags.Base.Artist, PRIVATE_TEXT)), id="Exif"
        ),
        pytest.param(build_image("JPEG", comment=PRIVATE_TEXT), id="JPEG comment"),
        pytest.param(build_image("JPEG", xmp=PRIVATE_TEXT.encode()), id="XMP"),
        pytest.param(build_image("PNG", pnginfo=build_png_text(PRIVATE_TEXT)), id="PNG text"),
        pytest.param(
            build_image("PNG", exif=build_exif(ExifTags.Base.Artist, PRIVATE_TEXT)), id="PNG Exif"
        ),
        pytest.param(build_image("PNG") + PRIVATE_TEXT.encode(), id="trailing bytes"),
    ],
)
def test_drops_metadata(upload_and_download, content):
    response = upload_and_download(content)

    assert response.status_code == 200
    assert PRIVATE_TEXT.encode() not in response.data


@pytest.mark.parametrize("image_format", ["PNG", "JPEG"])
def test_drops_the_icc_profile(upload_and_download, image_format):
    response = upload_and_download(build_image(image_format, icc_profile=PRIVATE_TEXT.encode()))

    assert "icc_profile" not in Image.open(BytesIO(response.data)).info


def test_keeps_only_the_first_frame_of_an_animated_png(upload_and_download):
    second_frame = Image.new("RGB", (40, 20), "red")

    response = upload_and_download(build_image(size=(40, 20), append_images=[second_frame]))

    assert Image.open(BytesIO(response.data)).n_frames == 1


def test_applies_the_exif_orientation(upload_and_download):
    rotate_90_degrees = build_exif(ExifTags.Base.Orientation, 6)

    response = upload_and_download(build_image("JPEG", size=(40, 20), exif=rotate_90_degrees))

    assert Image.open(BytesIO(response.data)).size == (20, 40)


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(b"", id="empty"),
        pytest.param(b"<svg></svg>", id="SVG"),
        pytest.param(build_image("GIF"), id="GIF"),
        pytest.param(build_image("PNG", size=(400, 400))[:100], id="truncated"),
    ],
)
def test_rejects_a_file_that_is_not_a_png_or_jpeg(owner, content):
    assert get_error(upload_image(owner, content)) == (422, "invalid_image")


def test_rejects_a_request_without_a_file(owner):
    assert get_error(owner.post("/media")) == (422, "validation_failed")


@pytest.mark.parametrize("size", [(5000, 4001), (14_000, 14_000)])
def test_limits_the_pixel_count(owner, size):
    response = upload_image(owner, build_image(size=size, mode="1"))

    assert get_error(response) == (413, "image_too_large")


def test_limits_the_body_size(owner):
    response = upload_image(owner, bytes(MAX_UPLOAD_BODY_BYTES))

    assert get_error(response) == (413, "body_too_large")


def test_rejects_an_upload_above_the_account_limit(owner, override_settings):
    override_settings(max_uploads_per_account=1)
    upload_image(owner, build_image())

    assert get_error(upload_image(owner, build_image())) == (409, "upload_limit_reached")


def test_failed_write_gives_503_and_stores_nothing(owner, override_settings, tmp_path):
    regular_file = tmp_path / "file"
    regular_file.touch()
    override_settings(media_directory=regular_file)

    response = upload_image(owner, build_image())

    assert get_error(response) == (503, "service_unavailable")
    assert owner.get("/media").json == []


def test_lists_own_images_newest_first(owner, other_user):
    older = upload_image(owner, build_image()).json
    newer = upload_image(owner, build_image()).json
    upload_image(other_user, build_image())

    assert owner.get("/media").json == [newer, older]


def test_deletion_removes_the_image(client, owner):
    item = upload_image(owner, build_image()).json

    owner.delete(f"/media/{item['id']}")

    assert client.get(item["url"]).status_code == 404
    assert owner.get("/media").json == []


def test_file_that_outlives_its_deletion_is_not_served(client, owner):
    item = upload_image(owner, build_image()).json

    with patch("pathlib.Path.unlink"):
        owner.delete(f"/media/{item['id']}")

    assert client.get(item["url"]).status_code == 404


@pytest.mark.parametrize("path", ["/media/{id}", "/account"])
def test_failed_file_deletion_gives_503_and_keeps_the_image_listed(owner, path):
    item = upload_image(owner, build_image()).json

    with patch("pathlib.Path.unlink", side_effect=PermissionError):
        response = owner.delete(path.format(id=item["id"]))

    assert get_error(response) == (503, "service_unavailable")
    assert owner.get("/media").json == [item]


def test_another_account_cannot_delete_an_image(client, owner, other_user):
    item = upload_image(owner, build_image()).json

    response = other_user.delete(f"/media/{item['id']}")

    assert get_error(response) == (404, "media_not_found")
    assert client.get(item["url"]).status_code == 200


@pytest.mark.parametrize("name", ["missing.png", "..", "a%00.png", "a" * 300])
def test_invalid_image_name_is_not_found(client, name):
    assert get_error(client.get(f"/images/{name}")) == (404, "not_found")
