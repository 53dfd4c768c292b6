from celery import shared_task

from files.services import delete_expired_files


@shared_task
def delete_expired_files_task() -> None:
    delete_expired_files()
