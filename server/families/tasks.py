from celery import shared_task

from families.services import delete_expired_invites


@shared_task
def delete_expired_invites_task() -> None:
    delete_expired_invites()
