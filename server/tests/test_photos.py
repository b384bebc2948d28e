import socket

import pytest

from instep_server.photos.images import MAX_FILE_BYTES
from tests.support.api_client import OTHER_EMAIL, TIMEOUT_S, build_auth_headers
from tests.support.helpers import encode_image, get_error, open_image, send_concurrently


@pytest.mark.parametrize("image_format", ["JPEG", "PNG"])
def test_uploaded_photo_is_served_as_jpeg(api, token, image_format):
    api.upload_photo(token, encode_image(image_format=image_format))
    response = api.get_photo(token)
    assert response.headers["Content-Type"] == "image/jpeg"
    assert open_image(response.content).format == "JPEG"


def test_upload_returns_the_updated_account(api, token):
    account = api.upload_photo(token, encode_image()).json()
    assert account["photoUpdatedAt"] is not None
    assert account == api.get_account(token).json()


def test_photo_is_not_cacheable(api, token):
    api.upload_photo(token, encode_image())
    assert api.get_photo(token).headers["Cache-Control"] == "no-store"


def test_another_account_does_not_see_the_photo(api, token):
    api.upload_photo(token, encode_image())
    assert get_error(api.get_photo(api.sign_in(OTHER_EMAIL))) == (404, "photoNotFound")


def test_file_name_does_not_affect_the_stored_path(api, token, tmp_path, photo_directory):
    auth_subject = api.upload_photo(token, encode_image(), "../other.jpg").json()["authSubject"]
    assert list(tmp_path.rglob("*.jpg")) == [photo_directory / f"{auth_subject}.jpg"]


def test_concurrent_uploads_leave_one_file(api, token, photo_directory):
    assert send_concurrently(8, lambda _: api.upload_photo(token, encode_image())) == {200: 8}
    assert len(list(photo_directory.iterdir())) == 1


def test_delete_removes_the_file_and_the_timestamp(api, token, photo_directory):
    api.upload_photo(token, encode_image())
    api.delete_photo(token)
    assert list(photo_directory.iterdir()) == []
    assert api.get_account(token).json()["photoUpdatedAt"] is None


def test_delete_without_a_photo_succeeds(api, token):
    assert api.delete_photo(token).status_code == 204


def test_non_image_gives_415(api, token):
    assert get_error(api.upload_photo(token, b"%PDF-1.7")) == (415, "unsupportedPhoto")


def test_refused_upload_keeps_the_previous_photo(api, token):
    api.upload_photo(token, encode_image())
    previous_photo = api.get_photo(token).content
    api.upload_photo(token, b"not an image")
    assert api.get_photo(token).content == previous_photo


def test_file_of_exactly_10_mb_is_accepted(api, token):
    assert api.upload_photo(token, encode_image().ljust(MAX_FILE_BYTES)).status_code == 200


def test_file_one_byte_over_10_mb_gives_413(api, token):
    response = api.upload_photo(token, encode_image().ljust(MAX_FILE_BYTES + 1))
    assert get_error(response) == (413, "photoTooLarge")


def test_oversized_content_length_gives_413_before_the_body_is_sent(api, token):
    request_head = (
        "PUT /account/photo HTTP/1.1\r\nHost: localhost\r\n"
        f"Authorization: Bearer {token}\r\n"
        "Content-Type: multipart/form-data; boundary=b\r\n"
        "Content-Length: 1000000000\r\n\r\n"
    )
    with socket.create_connection((api.base_url.host, api.base_url.port), TIMEOUT_S) as connection:
        connection.sendall(request_head.encode())
        assert connection.recv(1024).startswith(b"HTTP/1.1 413")


def test_oversized_chunked_upload_gives_413(api, token):
    part_head = b'--b\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\n'
    headers = {**build_auth_headers(token), "Content-Type": "multipart/form-data; boundary=b"}
    chunks = iter([part_head, bytes(MAX_FILE_BYTES), bytes(1024 * 1024)])
    assert api.put("/account/photo", content=chunks, headers=headers).status_code == 413


def test_upload_without_the_file_field_gives_422(api, token):
    files = {"picture": encode_image()}
    response = api.put("/account/photo", files=files, headers=build_auth_headers(token))
    assert get_error(response) == (422, "invalidRequest")
