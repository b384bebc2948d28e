import pytest
from hypothesis import given, settings
from hypothesis import strategies as st
from PIL import ExifTags, Image, PngImagePlugin

from instep_server.photos.errors import PhotoTooLargeError, UnsupportedPhotoError
from instep_server.photos.images import normalize_photo
from tests.support.helpers import encode_image, open_image

ROTATED_90_DEGREES = 6


def normalize_image(image=None, image_format="JPEG", **options):
    return open_image(normalize_photo(encode_image(image, image_format, **options)))


def create_exif():
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = ROTATED_90_DEGREES
    exif[ExifTags.Base.Model] = "private"
    exif.get_ifd(ExifTags.IFD.GPSInfo)[ExifTags.GPS.GPSLatitude] = (51.0, 30.0, 0.0)
    return exif


@pytest.mark.parametrize(
    ("size", "expected_size"),
    [((2048, 1024), (512, 256)), ((100, 50), (100, 50)), ((1, 4000), (1, 512))],
)
def test_photo_fits_512_pixels_and_keeps_its_aspect_ratio(size, expected_size):
    assert normalize_image(Image.new("RGB", size)).size == expected_size


def test_exif_orientation_is_applied():
    assert normalize_image(Image.new("RGB", (40, 30)), exif=create_exif()).size == (30, 40)


def test_jpeg_metadata_is_removed():
    content = encode_image(exif=create_exif(), comment="private", xmp=b"private")
    jpeg = normalize_photo(content)
    assert b"private" not in jpeg
    assert dict(open_image(jpeg).getexif()) == {}


def test_png_metadata_is_removed():
    png_info = PngImagePlugin.PngInfo()
    png_info.add_text("comment", "private")
    content = encode_image(image_format="PNG", pnginfo=png_info, exif=create_exif())
    assert b"private" not in normalize_photo(content)


@pytest.mark.parametrize(
    ("mode", "color", "image_format", "expected_gray"),
    [
        ("RGBA", (0, 0, 0, 0), "PNG", 255),
        ("L", 128, "PNG", 128),
        ("P", (128, 128, 128), "PNG", 128),
        ("I;16", 128 * 257, "PNG", 128),
        ("CMYK", (0, 0, 0, 127), "JPEG", 128),
    ],
)
def test_color_mode_is_converted_to_rgb(mode, color, image_format, expected_gray):
    image = normalize_image(Image.new(mode, (8, 8), color), image_format)
    assert image.getpixel((0, 0)) == (expected_gray,) * 3


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(b"", id="empty"),
        pytest.param(b'<svg xmlns="http://www.w3.org/2000/svg"/>', id="svg"),
        pytest.param(encode_image(image_format="GIF"), id="gif"),
        pytest.param(encode_image(Image.radial_gradient("L"))[:-500], id="truncated jpeg"),
        pytest.param(encode_image(Image.radial_gradient("L"), "PNG")[:-500], id="truncated png"),
    ],
)
def test_other_content_is_unsupported(content):
    with pytest.raises(UnsupportedPhotoError):
        normalize_photo(content)


@pytest.mark.parametrize("size", [(8001, 8000), (20_000, 10_000)])
def test_small_file_with_over_64_megapixels_is_too_large(size):
    with pytest.raises(PhotoTooLargeError):
        normalize_photo(encode_image(Image.new("1", size), "PNG"))


@settings(derandomize=True, database=None, deadline=None, max_examples=400)
@given(
    image_format=st.sampled_from(["JPEG", "PNG"]),
    mutations=st.dictionaries(st.integers(0, 250), st.integers(0, 255), max_size=6),
)
@pytest.mark.filterwarnings("ignore::UserWarning:PIL")
def test_corrupt_file_gives_a_jpeg_or_a_domain_error(image_format, mutations):
    content = bytearray(encode_image(image_format=image_format, exif=create_exif()))
    for index, value in mutations.items():
        content[index % len(content)] = value
    try:
        jpeg = normalize_photo(bytes(content))
    except (UnsupportedPhotoError, PhotoTooLargeError):
        return
    assert open_image(jpeg).format == "JPEG"
