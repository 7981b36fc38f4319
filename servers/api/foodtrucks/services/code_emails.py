"""The texts of the emails that carry a one-time code."""

from enum import StrEnum
from typing import NamedTuple

from foodtrucks.gateways.email import EmailContent


class CodePurpose(StrEnum):
    SIGN_IN = "sign_in"
    ACCOUNT_DELETION = "account_deletion"


class CodeEmailTexts(NamedTuple):
    subject: str
    heading: str
    instruction: str


TEXTS = {
    ("en", CodePurpose.SIGN_IN): CodeEmailTexts(
        subject="{code} is your Foodtruck Finder sign-in code",
        heading="Your sign-in code",
        instruction="Enter this code in the app to sign in.",
    ),
    ("de", CodePurpose.SIGN_IN): CodeEmailTexts(
        subject="{code} ist dein Anmeldecode für Foodtruck Finder",
        heading="Dein Anmeldecode",
        instruction="Gib diesen Code in der App ein, um dich anzumelden.",
    ),
    ("en", CodePurpose.ACCOUNT_DELETION): CodeEmailTexts(
        subject="{code} is your code to delete your Foodtruck Finder account",
        heading="Delete your account",
        instruction="Enter this code on the web page to delete your account for good.",
    ),
    ("de", CodePurpose.ACCOUNT_DELETION): CodeEmailTexts(
        subject="{code} ist dein Code zum Löschen deines Kontos bei Foodtruck Finder",
        heading="Dein Konto löschen",
        instruction="Gib diesen Code auf der Webseite ein, um dein Konto endgültig zu löschen.",
    ),
}
VALIDITY_TEXTS = {
    "en": "It works once, for 10 minutes. Don’t share it with anyone.",
    "de": "Er gilt einmal und 10 Minuten lang. Gib ihn an niemanden weiter.",
}
FOOTER_TEXTS = {
    "en": "If you didn’t ask for this code, you can ignore this email.",
    "de": "Wenn du diesen Code nicht angefordert hast, kannst du diese E-Mail ignorieren.",
}


def build_code_email(*, code: str, purpose: CodePurpose, language: str) -> EmailContent:
    texts = TEXTS[language, purpose]
    return EmailContent(
        language=language,
        subject=texts.subject.format(code=code),
        heading=texts.heading,
        code=code,
        paragraphs=[texts.instruction, VALIDITY_TEXTS[language]],
        footer=FOOTER_TEXTS[language],
    )
