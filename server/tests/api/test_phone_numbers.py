import pytest

from outrider.phone_numbers import parse_phone_number


@pytest.mark.parametrize(
    ("text", "country", "expected"),
    [
        ("+33639981234", None, "+33639981234"),
        ("+33 6 39 98 12 34", None, "+33639981234"),
        ("0033 6 39 98 12 34", None, "+33639981234"),
        ("(0033) 639-98-12-34", "DE", "+33639981234"),
        ("+33 06.39.98.12.34", None, "+33639981234"),
        ("\u202a+33\u00a06\u00a039\u00a098\u00a012\u00a034\u202c", None, "+33639981234"),
        ("tel:+33-6-39-98-12-34", None, "+33639981234"),
        ("+41 (0)79 123 45 67", None, "+41791234567"),
        ("06 39 98 12 34", "FR", "+33639981234"),
        ("079 123 45 67", "CH", "+41791234567"),
        ("+39 06 1234 5678", "FR", "+390612345678"),
    ],
)
def test_spelling_is_stored_as_e164(text, country, expected):
    assert parse_phone_number(text, country) == expected


@pytest.mark.parametrize(
    "text", ["", "Léa", "112", "06 39 98 12 34", "+33 6 39", "+999 123456789", "+33639981234 x12"]
)
def test_number_that_cannot_be_dialled_is_refused(text):
    assert parse_phone_number(text, None) is None


def test_national_number_with_a_missing_digit_is_refused():
    assert parse_phone_number("06 39 98 12 3", "FR") is None


def test_profile_accepts_the_national_form_with_a_country(rider_client):
    response = rider_client.patch("/me", json={"phone_e164": "0639981234", "phone_country": "FR"})

    assert response.json["phone_e164"] == "+33639981234"


def test_profile_refuses_the_national_form_with_an_unknown_country(rider_client):
    response = rider_client.patch("/me", json={"phone_e164": "0639981234", "phone_country": "XX"})

    assert list(response.json["fields"]) == ["phone_e164"]
