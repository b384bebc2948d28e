from fastapi import APIRouter, BackgroundTasks

from instep_server.account.schemas import AccountResponse
from instep_server.account.service import begin_account_deletion
from instep_server.auth.errors import InvalidTokenError
from instep_server.auth.tokens import PrincipalDep
from instep_server.dependencies import CeleryDep, SessionDep
from instep_server.errors import describe_errors
from instep_server.jobs.broker import enqueue_account_deletion

router = APIRouter(
    prefix="/account", tags=["account"], responses=describe_errors(InvalidTokenError)
)


@router.get("")
async def get_account(principal: PrincipalDep) -> AccountResponse:
    """Return the account that the token belongs to."""
    return AccountResponse.from_account(principal.account)


@router.delete("", status_code=204)
async def delete_account(
    principal: PrincipalDep,
    session: SessionDep,
    celery: CeleryDep,
    background_tasks: BackgroundTasks,
) -> None:
    """Delete the account, revoke all its tokens, and confirm by email."""
    await begin_account_deletion(session, principal.account)
    background_tasks.add_task(enqueue_account_deletion, celery, principal.account.id)
