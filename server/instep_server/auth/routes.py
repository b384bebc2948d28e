from fastapi import APIRouter, Response

from instep_server.auth.errors import CodeAttemptsExceededError, InvalidCodeError, InvalidTokenError
from instep_server.auth.schemas import StartSignInRequest, TokenResponse, VerifyCodeRequest
from instep_server.auth.sign_in import SignInServiceDep
from instep_server.auth.tokens import PrincipalDep, TokenServiceDep
from instep_server.errors import InvalidRequestError, describe_errors
from instep_server.mail import MailUnavailableError
from instep_server.rate_limits.service import RateLimitedError

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post(
    "/start",
    status_code=202,
    response_class=Response,
    responses=describe_errors(InvalidRequestError, RateLimitedError, MailUnavailableError),
)
async def start_sign_in(body: StartSignInRequest, service: SignInServiceDep) -> None:
    """Send a 6-digit code to `email`, whether or not it has an account."""
    await service.send_code(body.email)


@router.post(
    "/verify",
    responses=describe_errors(
        InvalidCodeError, InvalidRequestError, RateLimitedError, CodeAttemptsExceededError
    ),
)
async def verify_code(body: VerifyCodeRequest, service: SignInServiceDep) -> TokenResponse:
    """Exchange `email` and `code` for a token that is valid for 30 days."""
    return await service.verify_code(body.email, body.code)


@router.post("/refresh", responses=describe_errors(InvalidTokenError))
async def refresh_token(principal: PrincipalDep, service: TokenServiceDep) -> TokenResponse:
    """Return a token that is valid for 30 more days. The previous token keeps its expiry."""
    return await service.refresh_token(principal)


@router.post("/sign-out", status_code=204, responses=describe_errors(InvalidTokenError))
async def sign_out(principal: PrincipalDep, service: TokenServiceDep) -> None:
    """Revoke this token and every other token from the same sign-in."""
    await service.revoke_token(principal)
