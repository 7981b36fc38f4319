PAGE_TEXTS = {
    "en": {
        "title": "Delete your account",
        "consequences": (
            "This takes effect at once and can’t be undone. Your profile, favourites, passkeys and "
            "alerts are removed, and you are signed out everywhere. Trucks that only you own are "
            "deleted, and your upcoming events are cancelled."
        ),
        "email_label": "Email address of your account",
        "send_code": "Send code",
        "code_sent": "Enter the code we sent to",
        "code_label": "Six-digit code",
        "delete": "Delete account",
        "start_again": "Start again",
        "deleted_title": "Your account was deleted",
        "deleted_message": "You can keep using the app without an account.",
        "no_account_title": "Nothing to delete",
        "no_account_message": "There is no account with this email address.",
    },
    "de": {
        "title": "Dein Konto löschen",
        "consequences": (
            "Das gilt sofort und lässt sich nicht rückgängig machen. Profil, Favoriten, Passkeys "
            "und Mitteilungen werden entfernt, und du wirst überall abgemeldet. Trucks, die nur "
            "dir gehören, werden gelöscht und deine kommenden Events abgesagt."
        ),
        "email_label": "E-Mail-Adresse deines Kontos",
        "send_code": "Code senden",
        "code_sent": "Gib den Code ein. Wir haben ihn geschickt an",
        "code_label": "Sechsstelliger Code",
        "delete": "Konto löschen",
        "start_again": "Von vorn beginnen",
        "deleted_title": "Dein Konto wurde gelöscht",
        "deleted_message": "Du kannst die App auch ohne Konto weiter nutzen.",
        "no_account_title": "Nichts zu löschen",
        "no_account_message": "Mit dieser E-Mail-Adresse gibt es kein Konto.",
    },
}

ERROR_TEXTS = {
    "en": {
        "address_locked": "Too many wrong codes. Try again in 15 minutes.",
        "code_expired": "That code has expired or was already used. Send a new one.",
        "code_incorrect": "That code isn’t right.",
        "email_not_sent": "We couldn’t send the email. Try again in a few minutes.",
        "invalid_code": "Enter all six digits.",
        "invalid_email": "Enter an address like name@example.com.",
        "throttled": "Too many attempts. Wait a moment and try again.",
        "too_many_codes": "We’ve already sent you several codes. Try again in 15 minutes.",
        "unknown": "That didn’t work. Try again.",
    },
    "de": {
        "address_locked": "Zu viele falsche Codes. Versuche es in 15 Minuten erneut.",
        "code_expired": "Der Code ist abgelaufen oder schon verwendet. Fordere einen neuen an.",
        "code_incorrect": "Der Code stimmt nicht.",
        "email_not_sent": "Wir konnten die E-Mail nicht senden. Versuche es später erneut.",
        "invalid_code": "Gib alle sechs Ziffern ein.",
        "invalid_email": "Gib eine Adresse wie name@example.com ein.",
        "throttled": "Zu viele Versuche. Warte kurz und versuche es erneut.",
        "too_many_codes": "Wir haben dir schon mehrere Codes geschickt. Warte 15 Minuten.",
        "unknown": "Das hat nicht geklappt. Versuche es erneut.",
    },
}
