"""The limits of the sign-in routes."""

from datetime import timedelta

from instep_server.digests import compute_digest
from instep_server.rate_limits.service import RateLimit
from instep_server.settings import Settings

SEND_WINDOW = timedelta(hours=1)
FAILURE_WINDOW = timedelta(hours=24)


def get_email_send_limits(settings: Settings, email: str) -> list[RateLimit]:
    return [
        RateLimit(
            key=compute_digest(settings, "send-interval", email),
            max_count=1,
            window=timedelta(seconds=settings.min_send_interval_s),
        ),
        RateLimit(
            key=compute_digest(settings, "sends-per-email", email),
            max_count=settings.max_hourly_sends_per_email,
            window=SEND_WINDOW,
        ),
    ]


def get_ip_send_limit(settings: Settings, client_network: str) -> RateLimit:
    return RateLimit(
        key=compute_digest(settings, "sends-per-ip", client_network),
        max_count=settings.max_hourly_sends_per_ip,
        window=SEND_WINDOW,
    )


def get_failure_limits(settings: Settings, email: str, client_network: str) -> list[RateLimit]:
    return [
        RateLimit(
            key=compute_digest(settings, "failures-per-email-and-ip", email, client_network),
            max_count=settings.max_daily_failures_per_email_and_ip,
            window=FAILURE_WINDOW,
        ),
        RateLimit(
            key=compute_digest(settings, "failures-per-email", email),
            max_count=settings.max_daily_failures_per_email,
            window=FAILURE_WINDOW,
        ),
    ]
